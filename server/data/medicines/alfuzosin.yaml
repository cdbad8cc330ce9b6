name: Alfuzosin
ingredients: [alfuzosin]
route: oral
class: Alpha blocker
category: urinary
otherNames: []
brands: [Uroxatral, Xatral, Besavar]
setId: 26fcc267-c8d7-e059-1bcf-830dded43690
uses: Makes it easier to pass urine when the prostate is enlarged.
dosage: Take one 10 mg slow-release tablet daily, swallowed whole, with the same meal each day.
doseFacts:
  - { label: Dose, value: 10 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with ketoconazole, itraconazole or ritonavir, or alongside another alpha blocker. Blood pressure tablets, nitrates and sildenafil-type medicines can make you faint.
warnings: Stand up slowly, especially in the first days. Tell an eye surgeon about it before a cataract operation. Chest pain or an erection that will not go down needs urgent care. Moderate or severe liver disease rules it out.
pregnancy: It is not intended for women, and there are no useful human data.
breastfeeding: It has not been studied during breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Only about half as much is absorbed on an empty stomach.
cautionWith: [liver_disease]
