- kind: same_kind
  between: [NSAIDS]
  severity: major
  note: 'Two of the same kind: both are anti-inflammatory painkillers. A second adds little relief and much more risk of stomach bleeding and kidney damage.'
  advice: Use one at a time. Ask a pharmacist which suits you, and what else you can take for pain.
  sources: [naproxen, ketorolac]

- kind: same_kind
  between: [ANTICOAGULANTS]
  severity: major
  note: 'Two of the same kind: both thin the blood, and together they can cause severe bleeding.'
  advice: They overlap only during a planned changeover. Confirm the plan with your prescriber today.
  sources: [warfarin, apixaban]

- kind: same_kind
  between: [P2Y12_INHIBITORS]
  severity: major
  note: 'Two of the same kind: both block platelets in the same way, which adds to the risk of bleeding.'
  advice: One usually replaces the other. Ask your prescriber today which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [ACE_INHIBITORS]
  severity: major
  note: 'Two of the same kind: both are ACE inhibitors, so blood pressure can fall too far and potassium can rise.'
  advice: One usually replaces the other. Ask your prescriber today which is current.
  sources: [lisinopril]

- kind: same_kind
  between: [ANGIOTENSIN_BLOCKERS]
  severity: major
  note: 'Two of the same kind: both block angiotensin, which can cause faintness, high potassium and kidney damage.'
  advice: One usually replaces the other. Ask your prescriber today which is current.
  sources: [valsartan]

- kind: same_kind
  between: [POTASSIUM_SPARING_DIURETICS]
  severity: major
  note: 'Two of the same kind: both hold on to potassium, which can rise enough to upset the heartbeat.'
  advice: Speak to your prescriber before taking both.
  sources: [amiloride, eplerenone]

- kind: same_kind
  between: [SEROTONIN_REUPTAKE_INHIBITORS]
  severity: major
  note: 'Two of the same kind: both antidepressants raise serotonin. Too much causes agitation, sweating, shaking and fever.'
  advice: They overlap only during a planned changeover. Confirm the plan with your prescriber.
  sources: [sertraline, venlafaxine]

- kind: same_kind
  between: [TRICYCLICS]
  severity: major
  note: 'Two of the same kind: both are tricyclics, which add up to drowsiness, confusion and heart rhythm problems.'
  advice: Ask your prescriber whether both are meant.
  sources: [INFERRED]

- kind: same_kind
  between: [MAO_INHIBITORS]
  severity: major
  note: 'Two of the same kind: both block the enzyme MAO, and together can cause a dangerous surge in blood pressure or serotonin.'
  advice: Speak to your prescriber before taking both. A gap of about two weeks is usual between them.
  sources: [tranylcypromine, ONC]

- kind: same_kind
  between: [FULL_OPIOIDS]
  severity: major
  note: 'Two of the same kind: both are opioids, and together they can slow or stop breathing.'
  advice: Take both only if one prescriber planned it, and ask about naloxone. Call emergency services if someone is hard to wake.
  sources: [oxycodone]

- kind: same_kind
  between: [STRONG_SEDATIVES]
  severity: major
  note: 'Two of the same kind: both are sedatives, which add up to heavy drowsiness, falls and slowed breathing.'
  advice: Take both only if one prescriber planned it. Do not drive or drink alcohol.
  sources: [zolpidem, lorazepam]

- kind: same_kind
  between: [TRIPTANS]
  severity: major
  note: 'Two of the same kind: both triptans narrow blood vessels, including those of the heart.'
  advice: Leave 24 hours between different triptans.
  sources: [sumatriptan]

- kind: same_kind
  between: [ERGOTS]
  severity: major
  note: 'Two of the same kind: both ergot medicines narrow arteries, and can cut off blood to the limbs or heart.'
  advice: Speak to your prescriber before taking both.
  sources: [dihydroergotamine]

- kind: same_kind
  between: [PDE5_INHIBITORS]
  severity: major
  note: 'Two of the same kind: together they can drop blood pressure or cause an erection that will not go down.'
  advice: Ask your prescriber which one to use.
  sources: [tadalafil]

- kind: same_kind
  between: [LONG_ACTING_BETA_AGONISTS]
  severity: major
  note: 'Two of the same kind: both hold a long-acting airway opener, and a double dose can upset the heartbeat.'
  advice: One inhaler usually replaces the other. Ask your prescriber which is current.
  sources: [salmeterol]

- kind: same_kind
  between: [THEOPHYLLINES]
  severity: major
  note: 'Two of the same kind: aminophylline is a form of theophylline, and too much causes seizures and heart rhythm problems.'
  advice: Tell whoever gives you one that you take the other.
  sources: [aminophylline]

- kind: same_kind
  between: [THIOPURINES]
  severity: major
  note: 'Two of the same kind: azathioprine turns into mercaptopurine, and a double dose can shut down the bone marrow.'
  advice: Ask your specialist today which is current.
  sources: [azathioprine]

- kind: same_kind
  between: [FLUOROPYRIMIDINES]
  severity: major
  note: 'Two of the same kind: capecitabine turns into fluorouracil, and a double dose can be fatal.'
  advice: Ask your cancer team today which is current.
  sources: [capecitabine]

- kind: same_kind
  between: [PHENYTOINS]
  severity: major
  note: 'Two of the same kind: fosphenytoin turns into phenytoin, so the doses add up.'
  advice: Tell the hospital team that you take phenytoin.
  sources: [fosphenytoin]

- kind: same_kind
  between: [RETINOIDS, vitamin a]
  severity: major
  note: 'Two of the same kind: both act as vitamin A. Too much harms the liver and raises the pressure around the brain.'
  advice: Speak to your prescriber before taking both, including vitamin A in supplements.
  sources: [acitretin, isotretinoin]

- kind: same_kind
  between: [INSULIN_RELEASERS]
  severity: major
  note: 'Two of the same kind: both make the body release insulin, and blood sugar can fall dangerously low.'
  advice: One usually replaces the other. Ask your prescriber today which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [HIV_NON_NUCLEOSIDES]
  severity: major
  note: "Two of the same kind: these HIV medicines lower each other's levels and add side effects."
  advice: Ask your HIV team today which is current.
  sources: [efavirenz, etravirine]

- kind: same_kind
  between: [tenofovir disoproxil, tenofovir alafenamide]
  severity: major
  note: 'Two of the same kind: both are forms of tenofovir, and a double dose can harm the kidneys.'
  advice: Ask your HIV team today which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [BOOSTERS]
  severity: major
  note: 'Two of the same kind: both boost other medicines in the same way, with unpredictable results together.'
  advice: Speak to your HIV team before taking both.
  sources: [cobicistat]

- kind: same_kind
  between: [VMAT2_INHIBITORS]
  severity: major
  note: 'Two of the same kind: both empty the stores of dopamine, risking severe stiffness, sedation and depression.'
  advice: Ask your prescriber today which one is current.
  sources: [deutetrabenazine]

- kind: same_kind
  between: [leflunomide, teriflunomide]
  severity: major
  note: 'Two of the same kind: leflunomide turns into teriflunomide, so the liver gets a double dose.'
  advice: Call your specialist before taking both.
  sources: [teriflunomide]

- kind: same_kind
  between: [thalidomide, lenalidomide, pomalidomide]
  severity: major
  note: 'Two of the same kind: together they add to clots, nerve damage and low blood counts.'
  advice: Ask your cancer team which one is current.
  sources: [INFERRED]

- kind: same_kind
  between: [eslicarbazepine, oxcarbazepine]
  severity: major
  note: 'Two of the same kind: both turn into the same substance, risking low sodium, dizziness and double vision.'
  advice: Ask your epilepsy team today which one you should be on.
  sources: [eslicarbazepine]
