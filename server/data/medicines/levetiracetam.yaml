name: Levetiracetam
ingredients: [levetiracetam]
route: oral
class: Anti-seizure medicine
category: nerves
otherNames: []
brands: [Keppra, Keppra XR, Spritam, Roweepra, Desitrend, Elepsia XR, Levipil, Levera, Kevtam]
setId: d818ef84-9b3e-434b-92d9-910cfa8af7da
uses: Controls focal, myoclonic and tonic-clonic seizures.
dosage: From age 16, start with 500 mg twice a day, rising every 2 weeks to at most 1500 mg twice a day. Children are dosed by weight, and people with kidney disease take less. Slow-release tablets are taken once a day.
doseFacts:
  - { label: Adult start, value: 500 mg }
  - { label: How often, value: Twice a day }
  - { label: Largest dose, value: 1500 mg }
interactions: It has few interactions. Sedatives add to tiredness, and it may slow the clearing of methotrexate.
warnings: It can cause irritability, aggression, depression or suicidal thoughts, which need prompt advice. A rash with fever is an emergency. Sleepiness is common at first, and stopping suddenly can provoke seizures. Call an ambulance for a swollen face or throat.
pregnancy: It is one of the preferred epilepsy medicines in pregnancy, though the label is more cautious for want of trials. Its level drops as the months pass. Keep taking it and ask for a dose review.
breastfeeding: It passes into milk, and the label advises against nursing on it, but many specialists support feeding. Ask yours, and check that your baby is alert and gaining weight.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol adds to drowsiness.
cautionWith: [kidney_disease, depression_or_anxiety]
