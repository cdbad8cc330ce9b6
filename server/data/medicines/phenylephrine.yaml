name: Phenylephrine
ingredients: [phenylephrine]
route: oral
class: Decongestant
category: allergy_and_colds
otherNames: [phenylephrine hydrochloride]
brands: [Sudafed PE, Sudogest PE, Sudafed Blocked Nose Capsules]
setId: null
isOverTheCounter: true
uses: Sold for a nose blocked by colds or hay fever, though studies suggest it does little when swallowed.
dosage: Follow the pack, and use it for no more than a week. Many cold and flu remedies already contain it, so read their ingredients to avoid a double dose.
interactions: Taken with an MAOI, or within two weeks of one, it can send blood pressure dangerously high. Other decongestants, stimulants and tricyclic antidepressants add to its effect.
warnings: Ask first if you have high blood pressure, heart or thyroid disease, diabetes or an enlarged prostate. Stop and get advice if you become jittery, dizzy or unable to sleep.
pregnancy: It narrows blood vessels and may reduce blood flow to the placenta. A saline spray is a safer choice.
breastfeeding: Little is likely to reach the milk, but it has not been studied and might lower your supply.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [high_blood_pressure, heart_disease, thyroid_disease, diabetes]
