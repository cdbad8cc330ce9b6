name: Pentoxifylline
ingredients: [pentoxifylline]
route: oral
class: Circulation medicine
category: blood
otherNames: [oxpentifylline]
brands: [Trental, Pentoxil]
setId: 40ae2d9a-0d95-640d-0640-f76e7e1a13cb
uses: Eases the cramping leg pain on walking that comes from narrowed arteries.
dosage: Take 400 mg three times a day with meals, swallowed whole, and allow at least 8 weeks to judge it. With severe kidney disease the dose is 400 mg once a day.
doseFacts:
  - { label: 'Adults, with meals', value: 400 mg }
  - { label: Doses a day, value: Three }
interactions: Bleeding is more likely with warfarin, aspirin, clopidogrel or anti-inflammatory painkillers. It raises theophylline levels, and ciprofloxacin or fluvoxamine raises its own.
warnings: It must not be used after a recent bleed in the brain or eye, or if you cannot tolerate caffeine or theophylline. Report unusual bleeding or chest pain. Nausea and dizziness often settle on a lower dose.
pregnancy: No adequate studies have been done in pregnant women.
breastfeeding: It passes into milk, so discuss with your prescriber whether to continue one or the other.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [kidney_disease, stroke]
