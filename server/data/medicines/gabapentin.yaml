name: Gabapentin
ingredients: [gabapentin]
route: oral
class: Nerve pain and seizure medicine
category: nerves
otherNames: []
brands: [Neurontin, Gralise, Gabarone, Gabapin, Nupentin]
setId: 97935fd9-1d4a-43b6-a5d9-de994591187b
uses: Eases nerve pain after shingles and helps control focal seizures.
dosage: For nerve pain, adults take 300 mg once on the first day, twice on the second and three times on the third, then rise as needed to 1800 mg a day. For epilepsy from age 12, the usual dose is 300 to 600 mg three times a day. Kidney disease calls for less, and once-daily Gralise has its own schedule.
doseFacts:
  - { label: Usual adult dose, value: 300–600 mg }
  - { label: Times a day, value: Three }
interactions: With opioids or other sedatives it can slow breathing, sometimes fatally. Take it at least two hours after an aluminium or magnesium antacid.
warnings: It causes dizziness and sleepiness, so wait to see how you react before driving. Get urgent help for slow breathing, a rash with fever, facial swelling or suicidal thoughts. Stopping abruptly can cause withdrawal or seizures.
pregnancy: Studies do not show more birth defects, but newborns can have withdrawal, especially if opioids were also taken. Review it with your prescriber.
breastfeeding: It passes into milk. Check that your baby stays alert and feeds well.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol deepens the drowsiness and can affect breathing.
cautionWith: [kidney_disease, copd, depression_or_anxiety]
