name: Benztropine
ingredients: [benztropine]
route: injection
class: Anticholinergic for Parkinson's symptoms
category: nerves
otherNames: [benzatropine]
brands: [Cogentin, Benztrop]
setId: b03bd28e-3b44-41e4-9a7e-28b9d7975245
uses: Eases the stiffness and tremor of Parkinson's disease, and the muscle spasms that antipsychotics can cause.
dosage: The injection is usually 1 to 2 mg a day, raised in steps of 0.5 mg to no more than 6 mg. This label does not cover the tablets, so follow your prescription for those.
interactions: With antipsychotics, tricyclic antidepressants or other drying medicines it can paralyse the bowel or cause heat stroke.
warnings: It reduces sweating, so take care in hot weather. Fever, confusion, a painful red eye, or being unable to pass urine or stool needs urgent care. It is not given under the age of three.
pregnancy: Safe use has not been shown.
breastfeeding: It has not been studied, and may reduce the milk supply.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol adds to the drowsiness and blurred thinking.
cautionWith: [heart_disease]
