name: Nisoldipine
ingredients: [nisoldipine]
route: oral
class: Calcium channel blocker
category: heart
otherNames: []
brands: [Sular]
setId: 589157fa-d129-4de3-be3d-e0e1c22c5873
uses: Lowers high blood pressure.
dosage: Most start on 17 mg once a day, or 8.5 mg if over 65 or with liver disease. The limit is 34 mg. Older formulations have different strengths.
doseFacts:
  - { label: Usual start, value: 17 mg }
  - { label: Daily limit, value: 34 mg }
interactions: Phenytoin removes it almost entirely, and rifampin does much the same. Azole antifungals, clarithromycin and cimetidine raise it.
warnings: Rarely it worsens angina when started or increased, so treat chest pain as urgent. Headache and ankle swelling are common.
pregnancy: It has not been studied, and nifedipine is better known.
breastfeeding: It is not known whether it enters milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Take it on an empty stomach, and avoid grapefruit.
cautionWith: [liver_disease, heart_disease, heart_failure]
