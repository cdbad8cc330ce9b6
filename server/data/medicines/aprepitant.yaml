name: Aprepitant
ingredients: [aprepitant]
route: oral
class: Anti-sickness medicine
category: stomach
otherNames: []
brands: [Emend, Cinvanti]
setId: af9b6086-4bf2-472c-8740-4134eaaebace
uses: Prevents sickness from chemotherapy, together with other anti-sickness medicines.
dosage: From age 12, take 125 mg 1 hour before chemotherapy on the first day, then 80 mg on each of the next two days. Cinvanti and other injected forms are dosed differently by the hospital.
doseFacts:
  - { label: Day 1, value: 125 mg }
  - { label: Days 2 and 3, value: 80 mg }
interactions: It must not be taken with pimozide. It can make hormonal contraception fail for a month and can weaken warfarin. It raises dexamethasone and midazolam levels, while ketoconazole and diltiazem raise its own.
warnings: Hives, swelling or trouble breathing needs emergency care. Tiredness and hiccups are common. Tell your team if you still cannot keep fluids down.
pregnancy: There is not enough human experience to judge the risk.
breastfeeding: It is found in the milk of rats; human milk has not been tested.
pregnancyRisk: unknown
breastfeedingRisk: unknown
