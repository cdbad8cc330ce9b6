name: Terbutaline tablets
ingredients: [terbutaline]
route: oral
class: Airway opener
category: breathing
otherNames: []
brands: [Brethine, Bricanyl]
setId: 0a95bc4f-34d3-4b5e-841b-6839e1c1e0c7
boxedWarning: The tablets must not be used to hold off early labour. Mothers have had fatal heart and lung complications.
uses: Prevents and relieves wheezing in asthma, bronchitis and emphysema.
dosage: Adults take 2.5 or 5 mg three times a day, about six hours apart, and no more than 15 mg a day. From 12 to 15 years it is 2.5 mg each time and 7.5 mg a day at most; younger children do not take it. The inhaler is dosed differently.
doseFacts:
  - { label: Adults, value: 2.5–5 mg }
  - { label: Daily limit, value: 15 mg }
interactions: Beta blockers cancel it and can cause an attack. Decongestants, tricyclics and MAO inhibitors add to the strain on the heart.
warnings: Needing more than usual means that asthma is worsening, and needs care the same day. Report chest pain or a racing pulse.
pregnancy: An inhaled reliever is preferred for asthma, and it is not for stopping contractions.
breastfeeding: Only a small amount passes into milk.
pregnancyRisk: caution
breastfeedingRisk: low
cautionWith: [heart_disease, high_blood_pressure, diabetes, thyroid_disease, epilepsy]
