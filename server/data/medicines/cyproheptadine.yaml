name: Cyproheptadine
ingredients: [cyproheptadine]
route: oral
class: Drowsy antihistamine
category: allergy_and_colds
otherNames: []
brands: [Periactin, Ciplactin, Practin]
setId: 9c0b47c0-ecd2-450f-9dcb-c262db92866e
uses: Relieves hay fever, itchy eyes and hives.
dosage: Adults start on 4 mg three times a day. Ages 7 to 14 take 4 mg two or three times a day, up to 16 mg daily. Ages 2 to 6 take 2 mg two or three times a day, up to 12 mg daily.
doseFacts:
  - { label: Adult start, value: 4 mg }
  - { label: Each day, value: Three times }
interactions: It must not be taken with an MAOI. Sleeping tablets and anxiety medicines add to the sedation.
warnings: It causes drowsiness and often increases appetite. An overdose can kill a young child. It is unsuitable for newborns, frail older people, or anyone with narrow-angle glaucoma or trouble passing urine.
pregnancy: Two studies in pregnant women found no increase in abnormalities. They cannot rule out harm, so the label allows it only when clearly needed.
breastfeeding: The label rules it out, because young babies are sensitive to antihistamines.
pregnancyRisk: low
breastfeedingRisk: avoid
alcohol: Alcohol makes you sleepier still.
cautionWith: [stomach_ulcer, asthma]
