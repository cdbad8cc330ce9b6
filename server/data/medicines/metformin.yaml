name: Metformin
ingredients: [metformin]
route: oral
class: Biguanide for blood sugar
category: diabetes
otherNames: []
brands:
  - Glucophage
  - Glucophage XR
  - Glumetza
  - Fortamet
  - Riomet
  - Sukkarto
  - Glycomet
  - Diabex
  - Glifage
  - Diaformin
  - Dabex
  - Glyciphage
  - Obimet
  - Glafornil
setId: 4d3dbf6f-1c8a-4daa-8343-8cd8f64a65cd
boxedWarning: Rarely, lactic acid builds up in the blood, which can kill. Kidney or liver disease, heavy drinking, older age, surgery and scan dyes raise the risk. Get emergency care for unusual weakness or sleepiness with muscle aches, belly pain or hard breathing.
uses: Lowers blood sugar in type 2 diabetes, alongside diet and exercise, in adults and in children from age 10.
dosage: Take it with meals. Adults start on 500 mg twice a day, or a single daily 850 mg tablet, and build up over weeks to no more than 2550 mg a day in divided doses. Children from age 10 take at most 2000 mg a day. Slow-release tablets are dosed differently.
doseFacts:
  - { label: Adult start, value: 500 mg }
  - { label: How often, value: Twice a day }
  - { label: Adult daily limit, value: 2550 mg }
interactions: Insulin and sulfonylureas such as glipizide can take blood sugar too low with it. Topiramate, acetazolamide, cimetidine, ranolazine and dolutegravir raise the risk of acid building up. Ask whether to pause it before surgery or a scan with iodine dye.
warnings: Nausea and diarrhoea are common at first, and long use can lower vitamin B12. It is unsuitable in severe kidney disease or ketoacidosis. Call your doctor the same day if vomiting or diarrhoea leaves you dehydrated.
pregnancy: Studies show no clear link with birth defects or miscarriage, while poorly controlled diabetes does harm. Your diabetes team will review your treatment.
breastfeeding: Small amounts enter the milk. The label has little on babies, but it is widely used by breastfeeding mothers.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Heavy or binge drinking makes lactic acid more likely to build up.
cautionWith: [kidney_disease, liver_disease, heart_failure]
