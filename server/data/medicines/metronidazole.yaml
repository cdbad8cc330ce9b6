name: Metronidazole
ingredients: [metronidazole]
route: oral
class: Antibiotic and antiparasitic
category: infections
otherNames: []
brands: [Flagyl, Likmez, Flagyl ER, Metrolyl, Metrogyl, Metronide]
setId: 4040db14-750f-6d20-e054-00144ff8d46c
boxedWarning: It caused cancer in mice and rats, so it should be used only when really needed.
uses: Treats trichomoniasis, amoebic infection, and bacterial infections of the gut, pelvis, gums and elsewhere.
dosage: For bacterial infections, the label gives an average adult about 500 mg every six hours for 7 to 10 days; many courses use fewer doses. Trichomoniasis takes either one large dose or 250 mg three times a day for a week.
doseFacts:
  - { label: Typical adult dose, value: 500 mg }
  - { label: Usual course, value: 7–10 days }
interactions: It must not be taken within two weeks of disulfiram. It strongly increases warfarin's effect and can make lithium and busulfan toxic.
warnings: Nausea and a metallic taste are common. Get urgent advice for numb or tingling limbs, unsteadiness, confusion, a seizure or a blistering rash. It is unsafe in Cockayne syndrome.
pregnancy: Most studies show no harm, but this label rules it out for trichomoniasis in the first three months.
breastfeeding: Milk levels are close to those in your blood. The label advises against feeding until a day after the course; many prescribers allow it, so ask yours.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Avoid alcohol until three days after the course, as it can cause flushing, cramps and vomiting.
cautionWith: [liver_disease]
