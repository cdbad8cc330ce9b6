name: Propofol
ingredients: [propofol]
route: injection
class: Anaesthetic
category: pain
otherNames: []
brands: [Diprivan]
setId: 10272dc1-657d-4798-a34a-b6341b92e560
uses: Brings on and maintains sleep for operations, procedures and intensive care.
dosage: Trained staff give it into a vein and adjust it moment by moment, while watching your breathing.
interactions: Opioids and sedatives deepen its effect and lower blood pressure further.
warnings: Tell the anaesthetist if egg or soy has ever given you a severe reaction. It can sting going in. Do not drive until the next day.
pregnancy: Long experience shows no link with birth defects. Given at delivery, it can make the baby briefly sleepy.
breastfeeding: Small amounts enter milk, and feeding usually resumes once you are alert.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Avoid alcohol for the rest of the day.
cautionWith: [heart_disease, epilepsy]
