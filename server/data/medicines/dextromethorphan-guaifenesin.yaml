name: Dextromethorphan with guaifenesin
ingredients: [dextromethorphan, guaifenesin]
route: oral
class: Cough suppressant with expectorant
category: allergy_and_colds
otherNames: [guaifenesin DM]
brands:
  - Mucinex DM
  - Robitussin DM
  - Tussin DM
  - Robafen DM
  - Diabetic Tussin DM
  - Siltussin DM
  - Safetussin DM
  - Coricidin HBP Chest Congestion & Cough
  - Delsym Cough + Chest Congestion DM
  - Geri-Tussin DM
setId: 1fd35629-ad48-4a73-b920-ab4428b780c0
isOverTheCounter: true
uses: Loosens phlegm and eases the urge to cough.
dosage: From age 12, take 1 maximum-strength slow-release tablet every 12 hours, whole, with a full glass of water. Do not exceed 2 in 24 hours. Syrups have their own directions.
doseFacts:
  - { label: Maximum strength, value: 1 tablet }
  - { label: Every, value: 12 h }
  - { label: Daily limit, value: 2 tablets }
interactions: It must not be used within 2 weeks of an MAOI. Check with a pharmacist if you take any other antidepressant.
warnings: Ask first about a long-standing cough from asthma, smoking or emphysema. One that passes 7 days, returns or brings a fever needs a doctor.
pregnancy: The pair has not been well studied, so ask before using it.
breastfeeding: There is little information on guaifenesin in milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
