name: Esomeprazole
ingredients: [esomeprazole]
route: oral
class: Proton pump inhibitor
category: stomach
otherNames: []
brands: [Nexium, Nexium 24HR, Nexium Control, Emozul, Guardium, Nexpro, Sompraz]
setId: fed0e554-7d61-4957-9b91-356f3abc0777
isOverTheCounter: true
uses: Cuts stomach acid to relieve reflux and heal an inflamed gullet. It also prevents ulcers from anti-inflammatories and helps antibiotics clear H. pylori.
dosage: For reflux, adults take 20 mg once a day for 4 weeks; healing the gullet takes 20 or 40 mg a day for 4 to 8 weeks. Swallow it without chewing, at least an hour before a meal. Packs bought without prescription are for shorter courses.
doseFacts:
  - { label: Reflux, value: 20 mg }
  - { label: Inflamed gullet, value: 20–40 mg }
  - { label: How often, value: Once a day }
interactions: It weakens clopidogrel and must not be taken with rilpivirine. Atazanavir, erlotinib, itraconazole and iron are absorbed less well, while methotrexate, tacrolimus, digoxin and warfarin may act more strongly.
warnings: Long use can lower magnesium and vitamin B12 and make fractures more likely. See a doctor about lasting watery diarrhoea, a new rash, trouble swallowing, weight loss or black stools.
pregnancy: Studies of its close relative omeprazole show no rise in birth defects.
breastfeeding: Small amounts probably enter the milk; effects on babies have not been studied.
pregnancyRisk: low
breastfeedingRisk: unknown
