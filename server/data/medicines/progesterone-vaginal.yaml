name: Progesterone vaginal insert
ingredients: [progesterone]
route: vaginal
class: Hormone for early pregnancy
category: womens_health
otherNames: [progesterone pessary, vaginal progesterone]
brands: [Endometrin, Cyclogest, Crinone, Lutigest]
setId: 2ba50fa9-b349-40cb-9a4b-1af8faa4ec09
uses: Helps an embryo implant and supports early pregnancy during IVF and similar treatment.
dosage: With Endometrin, put 100 mg into the vagina two or three times a day, from the day after egg collection, for up to 10 weeks. Other pessaries and gels have different strengths, so follow your clinic's plan.
doseFacts:
  - { label: Each insert, value: 100 mg }
  - { label: For up to, value: 10 weeks }
interactions: Thrush creams and other vaginal products can change how much is absorbed. Enzyme inducers such as rifampin and carbamazepine may weaken it.
warnings: It must not be used after a clot, a stroke or breast cancer, or with serious liver disease, unexplained bleeding, an ectopic pregnancy or a missed miscarriage. Leg swelling, chest pain, breathlessness or sudden sight problems need emergency care. Call the clinic urgently about bleeding or one-sided belly pain, and mention any return of depression.
pregnancy: It is meant for use in early pregnancy. Continue for as long as your clinic advises.
breastfeeding: A little reaches the milk, and one study found no effect on supply or on babies' growth.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [blood_clots, stroke, liver_disease, cancer]
