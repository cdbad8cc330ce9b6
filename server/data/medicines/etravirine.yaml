name: Etravirine
ingredients: [etravirine]
route: oral
class: HIV medicine
category: infections
otherNames: [ETR, TMC125]
brands: [Intelence]
setId: 154b621d-9a72-489f-9127-55f9bf1797a0
uses: Keeps HIV under control, with other HIV medicines, in people who have had treatment before.
dosage: Adults take 200 mg twice a day after a meal. Children from age 2 who weigh at least 10 kg are dosed by weight.
doseFacts:
  - { label: Adult dose, value: 200 mg }
  - { label: How often, value: Twice a day }
interactions: It interacts with a great many medicines. Rifampicin, carbamazepine, phenytoin and St John's wort can make it fail, and it alters warfarin, heart rhythm medicines, antifungals and other HIV medicines such as dolutegravir.
warnings: A rash in the first weeks can turn life-threatening. Get emergency care if it comes with fever, blisters, mouth sores or yellow eyes.
pregnancy: The dose is the same in pregnancy, but experience is limited. Keep taking it and tell your HIV team, since treatment protects the baby.
breastfeeding: Both the medicine and HIV can pass into milk, so plan feeding with your HIV team.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Too little is absorbed on an empty stomach; always take it after eating.
