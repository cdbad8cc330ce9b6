name: Diethylpropion
ingredients: [diethylpropion]
route: oral
class: Stimulant appetite suppressant
category: hormones
otherNames: [amfepramone]
brands: [Tenuate, Tenuate Dospan, Tepanil]
setId: 04f1a804-00f1-48f5-acfa-0ed1a8544784
uses: Supports a reduced-calorie diet for a few weeks in obesity.
dosage: Take one 75 mg slow-release tablet in the middle of the morning, swallowed whole.
doseFacts:
  - { label: Slow-release dose, value: 75 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with other appetite suppressants or within 14 days of an MAOI. Insulin needs may change, and anaesthetists must be told.
warnings: Use beyond 3 months greatly raises the risk of a deadly rise in lung blood pressure. New breathlessness, chest pain or fainting needs urgent care. It can cause dependence, and is not for people with severe high blood pressure, hardened arteries, an overactive thyroid, glaucoma or past drug misuse.
pregnancy: Weight-loss medicines have no place in pregnancy, and human studies are lacking. Tell your prescriber.
breastfeeding: It passes into milk and could overstimulate a baby.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [heart_disease, high_blood_pressure, thyroid_disease, epilepsy]
