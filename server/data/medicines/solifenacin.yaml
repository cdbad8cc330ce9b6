name: Solifenacin
ingredients: [solifenacin]
route: oral
class: Bladder relaxant
category: urinary
otherNames: [solifenacin succinate]
brands: [VESIcare, Soliten]
setId: 010c0657-c907-477f-8bd7-5d455a5f50eb
uses: Reduces the urgency, frequency and leaking of an overactive bladder.
dosage: Swallow 5 mg whole with water once a day; this may go up to 10 mg. Stay at 5 mg if you have severe kidney or moderate liver disease.
doseFacts:
  - { label: Once a day, value: 5 mg }
  - { label: Daily limit, value: 10 mg }
interactions: Ketoconazole, clarithromycin and ritonavir raise its level, so only the lower dose is used. Other drying medicines worsen constipation and confusion, and those that prolong the QT interval add to its effect on the heart.
warnings: It must not be used if you cannot empty your bladder or stomach, or have uncontrolled narrow-angle glaucoma. Facial or throat swelling is an emergency. Dry mouth, blurred sight and drowsiness can occur.
pregnancy: No studies have been done in pregnant women.
breastfeeding: It is likely to pass into milk, with unknown effects.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, liver_disease]
