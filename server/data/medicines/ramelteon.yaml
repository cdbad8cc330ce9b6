name: Ramelteon
ingredients: [ramelteon]
route: oral
class: Melatonin-type sleep medicine
category: mental_health
otherNames: []
brands: [Rozerem]
setId: a89dae05-6c39-4072-b8ee-c4c35b46f7d4
uses: Helps adults who have trouble falling asleep.
dosage: Take 8 mg within 30 minutes of going to bed, and no more that night.
doseFacts:
  - { label: At bedtime, value: 8 mg }
  - { label: Daily limit, value: 8 mg }
interactions: Fluvoxamine raises its level enormously and must not be taken with it. Ketoconazole, fluconazole and ciprofloxacin raise it less, and rifampin makes it ineffective.
warnings: Swelling of the tongue or throat is an emergency. Report worsening depression, hallucinations or doing things while asleep, and do not drive after a dose. It is not advised with severe liver disease or severe sleep apnoea.
pregnancy: The few reports show no harm, though very high doses caused defects in rats.
breastfeeding: It probably enters milk, so watch for a sleepy baby who feeds less.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: A fatty meal just beforehand delays its effect.
alcohol: Alcohol adds to the drowsiness and spoils sleep.
cautionWith: [liver_disease, depression_or_anxiety]
