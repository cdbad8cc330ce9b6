name: Loratadine with pseudoephedrine
ingredients: [loratadine, pseudoephedrine]
route: oral
class: Antihistamine with decongestant
category: allergy_and_colds
otherNames: [loratadine-D]
brands: [Claritin-D, Alavert D, Clarinase, Wal-itin D, Allerclear D]
setId: null
isOverTheCounter: true
uses: Relieves allergy symptoms that come with a blocked nose or sinus pressure.
dosage: There are once-daily and twice-daily tablets, so follow your own pack. Swallow them whole with water. They are not for young children or for more than about a week without advice.
interactions: Never take it within two weeks of an MAOI antidepressant. Other decongestants and stimulants add to its effects, and it works against blood pressure medicines.
warnings: It can raise blood pressure and cause palpitations, poor sleep or trouble passing urine. A sudden severe headache, confusion or change in sight is an emergency.
pregnancy: Pseudoephedrine is best avoided, particularly in the first three months. Plain loratadine is preferred.
breastfeeding: The decongestant can reduce milk supply and unsettle the baby.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [high_blood_pressure, heart_disease, thyroid_disease, diabetes, kidney_disease, liver_disease]
