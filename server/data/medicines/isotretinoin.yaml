name: Isotretinoin
ingredients: [isotretinoin]
route: oral
class: Retinoid for severe acne
category: skin
otherNames: [13-cis-retinoic acid]
brands: [Accutane, Roaccutane, Absorica, Claravis, Amnesteem, Myorisan, Zenatane, Sotret, Isotroin, Oratane, Roacutan]
setId: 3ef0cff8-19c1-4441-b780-fca6c7ee1615
boxedWarning: Any amount taken in pregnancy, however briefly, carries an extremely high risk of life-threatening birth defects. It is supplied only through a pregnancy prevention programme.
uses: Clears severe, lumpy acne that antibiotics and other treatments have not helped, from age 12.
dosage: The usual dose is 0.5 to 1 mg per kg a day, split in two, for 15 to 20 weeks; Absorica LD uses less. Most brands must be taken with a meal. Skip a missed dose instead of doubling up.
doseFacts:
  - { label: Each day, value: 0.5–1 mg per kg }
  - { label: Course, value: 15–20 weeks }
interactions: Tetracycline antibiotics such as doxycycline can raise pressure around the brain with it. Do not take vitamin A supplements, or St John's wort, which can make contraception fail.
warnings: Get help urgently for depression or suicidal thoughts, a bad headache with blurred sight, severe belly pain or a blistering rash. Dry lips and eyes are usual. Never share it, or give blood until a month after finishing.
pregnancy: You must not become pregnant from a month before the course until a month after. If you think you are, speak to your prescriber before the next dose.
breastfeeding: Do not breastfeed during the course or for at least eight days afterwards.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Alcohol adds to its effects on the liver and blood fats.
cautionWith: [depression_or_anxiety, liver_disease, diabetes]
