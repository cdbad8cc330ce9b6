name: Ranolazine
ingredients: [ranolazine]
route: oral
class: Angina medicine
category: heart
otherNames: []
brands: [Ranexa, Aspruzyo Sprinkle]
setId: 195c4b51-fec2-410d-8d90-487c536a8728
uses: Reduces how often long-term angina strikes. It does not relieve an attack.
dosage: Start with 500 mg twice a day, rising if needed to at most 1000 mg twice a day. Swallow the tablets whole, and skip a missed dose.
doseFacts:
  - { label: 'Start, twice a day', value: 500 mg }
  - { label: 'Most, twice a day', value: 1000 mg }
interactions: It must not be used with clarithromycin, ketoconazole, itraconazole or ritonavir, nor with rifampin, carbamazepine, phenytoin or St John's wort. Diltiazem, verapamil and fluconazole cap its dose. It raises simvastatin, digoxin and metformin levels.
warnings: It lengthens the heart's QT interval, so fainting or palpitations needs urgent care. Cirrhosis rules it out, and it can worsen severe kidney disease. Dizziness and constipation are common.
pregnancy: No information is available from pregnant women.
breastfeeding: It appears in rat milk; human milk has not been tested.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Grapefruit raises its level, so avoid it unless your prescriber has allowed for it.
cautionWith: [liver_disease, kidney_disease]
