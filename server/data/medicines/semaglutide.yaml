name: Semaglutide
ingredients: [semaglutide]
route: injection
class: Weekly GLP-1 injection
category: diabetes
otherNames: [semaglutide injection]
brands: [Ozempic, Wegovy]
setId: ee06186f-2aa3-4990-a760-757579d8f77b
boxedWarning: It caused thyroid tumours in rodents, and the risk in people is unknown. Do not use it if you or a relative has had medullary thyroid cancer or the condition MEN 2. Report a neck lump, hoarseness or trouble swallowing.
uses: As Wegovy it aids weight loss and lowers the risk of heart attack and stroke in people with heart disease and excess weight. As Ozempic it treats type 2 diabetes.
dosage: Inject it under the skin once a week, on the same day, starting with 0.25 mg for 4 weeks. Wegovy then steps up every 4 weeks to a usual 2.4 mg. Ozempic has its own, lower top dose, so follow your pen's instructions; tablets sold under either name are taken daily, at different doses.
doseFacts:
  - { label: Starting dose, value: 0.25 mg }
  - { label: How often, value: Once a week }
interactions: Insulin and sulfonylureas may need reducing to avoid low blood sugar. It slows the stomach, which can alter how tablets are absorbed. Do not combine it with another GLP-1 medicine.
warnings: Severe, lasting belly pain could be pancreatitis or gallstones and needs urgent care. Vomiting and diarrhoea can dry you out and harm the kidneys, and diabetic eye disease may worsen. Tell the anaesthetist before any procedure.
pregnancy: Animal studies suggest harm, and it is not used for weight loss in pregnancy. Prescribers end it two months before a planned pregnancy; contact yours promptly if you conceive.
breastfeeding: The injection has hardly been studied during breastfeeding, so ask before using it.
pregnancyRisk: avoid
breastfeedingRisk: unknown
isWeekly: true
