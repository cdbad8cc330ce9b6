name: Benzphetamine
ingredients: [benzphetamine]
route: oral
class: Stimulant appetite suppressant
category: hormones
otherNames: [benzfetamine]
brands: [Didrex, Regimex]
setId: 14d4589d-7f1c-4b6e-9557-59dad39b0960
uses: Curbs appetite for a few weeks, alongside a diet, in people with obesity.
dosage: It starts at 25 to 50 mg once a day, mid-morning or mid-afternoon, and may be raised to three times a day. It is not for anyone under 17.
doseFacts:
  - { label: Starting dose, value: 25–50 mg }
  - { label: At first, value: Once a day }
interactions: It must not be used within 14 days of an MAOI, or with other stimulants or slimming products. It can weaken blood pressure treatment.
warnings: Breathlessness, chest pain, fainting or swollen legs may mean high pressure in the lungs and need urgent care. It can be habit-forming, and is ruled out by heart disease, marked high blood pressure, an overactive thyroid, glaucoma or past drug misuse.
pregnancy: It may harm the baby and must not be used in pregnancy.
breastfeeding: Amphetamine-type medicines pass into milk, so it is not used while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [heart_disease, high_blood_pressure, thyroid_disease]
