name: Crizotinib
ingredients: [crizotinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Xalkori]
setId: 2a51b0de-47d6-455e-a94c-d2c737b04ff7
uses: Treats ALK- or ROS1-positive lung cancer, and some rare tumours.
dosage: For lung cancer, adults take 250 mg twice a day. Liver or severe kidney disease needs less.
doseFacts:
  - { label: Adults, value: 250 mg }
  - { label: How often, value: Twice a day }
interactions: Avoid medicines that slow the heart or prolong the QT interval. Azole antifungals and clarithromycin raise it and rifampin lowers it, while it raises many others.
warnings: Breathlessness, fainting, yellow skin or loss of sight needs urgent care. Flashes and blurring are common and can affect driving.
pregnancy: It can harm the baby, so both partners need contraception.
breastfeeding: Do not breastfeed during treatment or in the weeks after.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit.
cautionWith: [liver_disease, heart_disease, kidney_disease]
