name: Acetaminophen, guaifenesin and phenylephrine
ingredients: [acetaminophen, guaifenesin, phenylephrine]
route: oral
class: Cold and sinus remedy
category: allergy_and_colds
otherNames: []
brands: [Tylenol Sinus Severe, Beechams All in One, Lemsip Max All in One]
setId: ba59657e-a16e-46b2-998d-45dd71095d7a
isOverTheCounter: true
uses: Relieves sinus pain, a blocked nose and thick phlegm.
dosage: Go by your pack, as brands outside the US can be much stronger and allow fewer doses. The US caplets are taken, from age 12, as 2 every 4 hours, up to 10 a day.
interactions: It already contains acetaminophen (paracetamol), so take no more from another product. It is dangerous within two weeks of an MAO inhibitor. Check first if you are on warfarin.
warnings: Exceeding the dose can cause liver failure; get help even without symptoms. Blisters or a rash need urgent care. See a doctor if you are no better in a week.
pregnancy: Ask first, as the decongestant is usually avoided.
breastfeeding: Little is known, and decongestants may lessen milk.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Regular drinking makes liver damage likelier.
cautionWith: [liver_disease, heart_disease, high_blood_pressure, thyroid_disease, diabetes]
