name: Erlotinib
ingredients: [erlotinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Tarceva]
setId: 2c4c7353-b81c-4651-8aac-6d15e88145af
uses: Treats lung cancer that has spread and carries certain EGFR gene changes, and, with gemcitabine, advanced cancer of the pancreas.
dosage: The once-daily dose is 150 mg for lung cancer and 100 mg for pancreatic cancer. Your cancer team may lower it if side effects are severe.
doseFacts:
  - { label: Lung cancer, value: 150 mg a day }
  - { label: Pancreatic cancer, value: 100 mg a day }
interactions: Acid reducers such as omeprazole, as well as rifampicin, carbamazepine, St John's wort and smoking, make it less effective. Clarithromycin, ketoconazole and ritonavir raise its level. With warfarin there is more risk of bleeding.
warnings: Rash and diarrhoea are common. Ring your cancer team at once for new breathlessness or cough, severe belly pain, blistering skin, eye pain or yellowing. Dehydration can lead to kidney failure.
pregnancy: It can harm an unborn baby. Use reliable contraception during treatment and for a month afterwards.
breastfeeding: Do not breastfeed until two weeks after the final dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Take it at least an hour before or two hours after food, and avoid grapefruit.
cautionWith: [liver_disease, kidney_disease, stomach_ulcer]
