name: Potassium citrate
ingredients: [potassium citrate]
route: oral
class: Kidney stone preventer
category: urinary
otherNames: []
brands: [Urocit-K]
setId: 164d9d05-fbb1-4d99-8ba3-ff9c172aa8ca
uses: Makes urine less acid, so that calcium and uric acid stones are less likely to form.
dosage: Urine tests decide between starting at 30 mEq or 60 mEq a day, split over two or three meals. Swallow tablets whole, drink plenty and cut down on salt.
interactions: Spironolactone, amiloride and triamterene should not be taken with it, and ACE inhibitors also raise potassium. Drying medicines that slow the gut, such as oxybutynin, are ruled out because ulcers become likelier.
warnings: High potassium can stop the heart without warning, so keep your blood tests. Severe vomiting, belly pain or black stools is an emergency. Weak kidneys, uncontrolled diabetes, dehydration, a stomach ulcer, a slow or narrowed gut or a urine infection rules it out.
pregnancy: It has not been tested in pregnancy, even in animals.
breastfeeding: Whether it changes the potassium in milk is not known.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Salt substitutes add more potassium.
cautionWith: [kidney_disease, heart_failure, stomach_ulcer, diabetes]
