- kind: same_kind
  between: [STATINS]
  severity: moderate
  note: 'Two of the same kind: both are statins. A second raises the risk of muscle damage for little gain.'
  advice: One usually replaces the other. Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [FIBRATES]
  severity: moderate
  note: 'Two of the same kind: both are fibrates, which adds to the risk of muscle damage and gallstones.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [BETA_BLOCKERS]
  severity: moderate
  note: 'Two of the same kind: both are beta blockers and slow the heart. Eye drops count too.'
  advice: Make sure each prescriber knows of the other medicine. Report faintness or a very slow pulse.
  sources: [timolol]

- kind: same_kind
  between: [DIHYDROPYRIDINES]
  severity: moderate
  note: 'Two of the same kind: both calcium blockers widen blood vessels, causing more dizziness and ankle swelling.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [THIAZIDES]
  severity: moderate
  note: 'Two of the same kind: both water tablets drain salt and potassium in the same way.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [LOOP_DIURETICS]
  severity: moderate
  note: 'Two of the same kind: both are strong water tablets, and can leave you dehydrated.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [ALPHA_BLOCKERS]
  severity: moderate
  note: 'Two of the same kind: both are alpha blockers, and can make you faint on standing.'
  advice: Ask your prescriber whether both are meant.
  sources: [tamsulosin]

- kind: same_kind
  between: [CENTRAL_ALPHA_AGONISTS]
  severity: moderate
  note: 'Two of the same kind: both act on the brain to lower blood pressure and pulse, and both cause drowsiness.'
  advice: Ask your prescriber whether both are meant. Neither should be stopped suddenly.
  sources: [tizanidine]

- kind: same_kind
  between: [ANTIPSYCHOTICS]
  severity: moderate
  note: 'Two of the same kind: both block dopamine, adding to drowsiness, stiffness and restless movements.'
  advice: Check that one prescriber planned both. Fever with rigid muscles needs emergency care.
  sources: [INFERRED]

- kind: same_kind
  between: [STIMULANTS]
  severity: moderate
  note: 'Two of the same kind: both are stimulants, and raise the pulse and blood pressure.'
  advice: Check that one prescriber planned both. Report chest pain or palpitations.
  sources: [INFERRED]

- kind: same_kind
  between: [GABAPENTINOIDS]
  severity: moderate
  note: 'Two of the same kind: both calm nerves in the same way, adding to dizziness, drowsiness and swelling.'
  advice: Ask your prescriber whether both are meant.
  sources: [INFERRED]

- kind: same_kind
  between: [MUSCLE_RELAXANTS]
  severity: moderate
  note: 'Two of the same kind: both relax muscles, adding to drowsiness and the risk of falls.'
  advice: Ask your prescriber whether both are meant, and do not drive if sleepy.
  sources: [INFERRED]

- kind: same_kind
  between: [DOPAMINE_AGONISTS]
  severity: moderate
  note: 'Two of the same kind: both mimic dopamine, adding to nausea, sudden sleep and compulsive urges.'
  advice: Ask your specialist whether both are meant.
  sources: [INFERRED]

- kind: same_kind
  between: [CHOLINESTERASE_INHIBITORS]
  severity: moderate
  note: 'Two of the same kind: both raise acetylcholine, which can cause vomiting and a slow pulse.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [donepezil]

- kind: same_kind
  between: [SEDATING_ANTIHISTAMINES]
  severity: moderate
  note: 'Two of the same kind: both are drowsy antihistamines, which add up to sleepiness, confusion and trouble passing urine.'
  advice: Use one at a time. Sleep, cold and travel remedies often contain one.
  sources: [INFERRED]

- kind: same_kind
  between: [BLADDER_ANTIMUSCARINICS]
  severity: moderate
  note: 'Two of the same kind: both calm the bladder in the same way, adding to dry mouth, constipation and confusion.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [oxybutynin]

- kind: same_kind
  between: [INHALED_ANTIMUSCARINICS]
  severity: moderate
  note: 'Two of the same kind: both open the airways in the same way, and can make it hard to pass urine or worsen glaucoma.'
  advice: Ask your prescriber whether you need both inhalers.
  sources: [tiotropium]

- kind: same_kind
  between: [SHORT_ACTING_BETA_AGONISTS]
  severity: moderate
  note: 'Two of the same kind: both are relievers, adding to shaking and a racing heart.'
  advice: Count both towards your limit. Needing more than usual is a reason to be seen.
  sources: [albuterol]

- kind: same_kind
  between: [INHALED_STEROIDS]
  severity: moderate
  note: 'Two of the same kind: both are steroids, and their doses add up.'
  advice: Ask your prescriber whether you need both.
  sources: [INFERRED]

- kind: same_kind
  between: [DECONGESTANTS]
  severity: moderate
  note: 'Two of the same kind: both decongestants raise blood pressure and pulse.'
  advice: Use one at a time, and check what your cold remedies contain.
  sources: [INFERRED]

- kind: same_kind
  between: [CORTICOSTEROIDS]
  severity: moderate
  note: 'Two of the same kind: both are steroids, adding to the risk of infection, high blood sugar and thin bones.'
  advice: Check that your prescriber knows of both. Steroids should not be stopped suddenly.
  sources: [INFERRED]

- kind: same_kind
  between: [PROTON_PUMP_INHIBITORS]
  severity: moderate
  note: 'Two of the same kind: both switch off stomach acid in the same way, so a second adds only side effects.'
  advice: Ask a pharmacist which one to keep.
  sources: [INFERRED]

- kind: same_kind
  between: [H2_BLOCKERS]
  severity: moderate
  note: 'Two of the same kind: both reduce stomach acid in the same way.'
  advice: Ask a pharmacist which one to keep.
  sources: [INFERRED]

- kind: same_kind
  between: [GLP1_AGONISTS, DPP4_INHIBITORS]
  severity: moderate
  note: 'Two of the same kind: both work through the same gut hormone, so a second adds side effects and little benefit.'
  advice: Ask your diabetes team whether both are meant.
  sources: [INFERRED]

- kind: same_kind
  between: [SGLT2_INHIBITORS]
  severity: moderate
  note: 'Two of the same kind: both pass sugar into the urine, adding to the risk of dehydration.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [ANTITHYROID_MEDICINES]
  severity: moderate
  note: 'Two of the same kind: both slow the thyroid and can lower white blood cells.'
  advice: Ask your specialist which is current. A sore throat with fever needs a blood test that day.
  sources: [INFERRED]

- kind: same_kind
  between: [CONTRACEPTIVE_HORMONES]
  severity: moderate
  note: 'Two of the same kind: both hold contraceptive hormones, adding to nausea and irregular bleeding.'
  advice: An emergency pill on top of regular contraception is fine. Otherwise ask a pharmacist which to use.
  sources: [INFERRED]

- kind: same_kind
  between: [OESTROGENS]
  severity: moderate
  note: 'Two of the same kind: both are oestrogens, which adds to the risk of blood clots.'
  advice: Ask your prescriber whether both are meant.
  sources: [INFERRED]

- kind: same_kind
  between: [ORAL_BISPHOSPHONATES, zoledronic acid]
  severity: moderate
  note: 'Two of the same kind: both bone medicines work alike, so a second adds only side effects.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [PENICILLINS]
  severity: moderate
  note: 'Two of the same kind: both are penicillins.'
  advice: A new antibiotic usually replaces the last. Ask your prescriber or pharmacist.
  sources: [INFERRED]

- kind: same_kind
  between: [CEPHALOSPORINS]
  severity: moderate
  note: 'Two of the same kind: both are cephalosporin antibiotics.'
  advice: A new antibiotic usually replaces the last. Ask your prescriber or pharmacist.
  sources: [INFERRED]

- kind: same_kind
  between: [TETRACYCLINES]
  severity: moderate
  note: 'Two of the same kind: both are tetracycline antibiotics.'
  advice: A new antibiotic usually replaces the last. Ask your prescriber or pharmacist.
  sources: [INFERRED]

- kind: same_kind
  between: [NEWER_ANTIHISTAMINES]
  severity: minor
  note: 'Two of the same kind: both are antihistamines, and a second adds more drowsiness than relief.'
  advice: One is usually enough. Ask a pharmacist if it is not working.
  sources: [INFERRED]

- kind: same_kind
  between: [NASAL_STEROIDS]
  severity: minor
  note: 'Two of the same kind: both are steroid nose sprays, which makes nosebleeds likelier.'
  advice: One is usually enough. Ask a pharmacist which to keep.
  sources: [INFERRED]

- kind: same_kind
  between: [THYROID_HORMONES]
  severity: minor
  note: 'Two of the same kind: both are thyroid hormones, so their doses add up.'
  advice: They are sometimes paired on purpose. Report palpitations, and keep your blood tests.
  sources: [INFERRED]

- kind: same_kind
  between: [VITAMIN_D]
  severity: moderate
  note: 'Two of the same kind: both are forms of vitamin D, and too much raises blood calcium.'
  advice: Ask a pharmacist to add up your total dose.
  sources: [calcitriol]

- kind: same_kind
  between: [acyclovir, valacyclovir, famciclovir]
  severity: moderate
  note: 'Two of the same kind: both are herpes antivirals, and too much strains the kidneys.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [modafinil, armodafinil]
  severity: moderate
  note: 'Two of the same kind: armodafinil is part of modafinil, so the doses add up.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [armodafinil]

- kind: same_kind
  between: [allopurinol, febuxostat]
  severity: moderate
  note: 'Two of the same kind: both lower uric acid by blocking the same enzyme.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [metronidazole, tinidazole]
  severity: moderate
  note: 'Two of the same kind: these antibiotics are close relatives, adding to sickness and nerve side effects.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [emtricitabine, lamivudine]
  severity: moderate
  note: 'Two of the same kind: these antivirals are nearly identical, so a second adds nothing.'
  advice: Ask your HIV team which is current.
  sources: [INFERRED]

- kind: same_kind
  between: [isosorbide, isosorbide dinitrate, isosorbide mononitrate]
  severity: moderate
  note: 'Two of the same kind: both are long-acting nitrates, adding to headache and dizziness.'
  advice: Ask your prescriber or pharmacist which is current.
  sources: [INFERRED]
