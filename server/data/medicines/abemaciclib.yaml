name: Abemaciclib
ingredients: [abemaciclib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Verzenio, Verzenios]
setId: be4bc0de-0fdc-4d46-8d25-be43c79e6a06
uses: Treats hormone-sensitive, HER2-negative breast cancer, both early and advanced.
dosage: It starts at 150 mg twice a day with hormone treatment, or 200 mg twice a day alone. Side effects often mean a lower dose.
doseFacts:
  - { label: Usual start, value: 150 mg }
  - { label: How often, value: Twice a day }
interactions: Ketoconazole must be avoided, and clarithromycin or itraconazole needs a dose cut. Rifampin, carbamazepine and similar medicines make it fail.
warnings: 'Diarrhoea is very common: treat the first loose stool as your team has told you, and drink more. Fever, breathlessness, a swollen leg or yellow skin needs urgent care.'
pregnancy: It can harm the baby, so contraception is needed during treatment and for some weeks after.
breastfeeding: Do not breastfeed until your team says that it has cleared.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit.
cautionWith: [liver_disease, blood_clots, weak_immune_system]
