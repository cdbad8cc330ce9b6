name: Dolutegravir
ingredients: [dolutegravir]
route: oral
class: HIV integrase inhibitor
category: infections
otherNames: [DTG]
brands: [Tivicay, Tivicay PD]
setId: 63df5af3-b8ac-4e76-9830-2dbb340af922
uses: Treats HIV in adults and children, combined with other antivirals.
dosage: Most adults take 50 mg once a day. It becomes twice a day with resistant virus or certain other medicines. Children's dispersible tablets cannot be swapped dose for dose with ordinary ones.
doseFacts:
  - { label: Usual adult dose, value: 50 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with dofetilide. Take it two hours before or six hours after antacids, iron or calcium. Rifampicin and carbamazepine lower its level, and it raises that of metformin.
warnings: A rash with fever, blisters or swelling needs immediate care. Report yellow skin or dark urine, particularly if you have hepatitis B or C.
pregnancy: Large studies found neural tube defects no more often than with other HIV treatment.
breastfeeding: It is present in milk. Because HIV can be too, decide on feeding with your HIV team.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [liver_disease]
