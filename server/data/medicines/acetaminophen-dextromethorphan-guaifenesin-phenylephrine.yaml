name: Acetaminophen, dextromethorphan, guaifenesin and phenylephrine
ingredients: [acetaminophen, dextromethorphan, guaifenesin, phenylephrine]
route: oral
class: Daytime cold and flu remedy
category: allergy_and_colds
otherNames: []
brands: [DayQuil Severe, Vicks DayQuil Severe, Tylenol Cold + Flu Severe, Mucinex Fast-Max Cold & Flu]
setId: 3666cf90-54f8-4bd0-a1de-f77c97f1c045
isOverTheCounter: true
uses: Relieves the fever, aches, chesty cough and stuffy nose of a cold or flu.
dosage: Brands differ in strength and many allow fewer doses, so follow your own pack. The one liquid whose label we used is taken, from age 12, as 20 mL every 4 hours, up to 6 times a day.
interactions: Never add another product with acetaminophen (paracetamol). Keep it two weeks from MAO inhibitors, and ask first if you take warfarin or an antidepressant.
warnings: An overdose harms the liver before you feel ill, so get help at once. See a doctor for a skin reaction, a fever beyond three days or a cough beyond a week. It is not for younger children.
pregnancy: Treat single symptoms instead, since phenylephrine narrows blood vessels.
breastfeeding: The mixture has not been studied while feeding.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Three or more drinks a day raises the risk of liver damage.
cautionWith: [liver_disease, heart_disease, high_blood_pressure, thyroid_disease, diabetes]
