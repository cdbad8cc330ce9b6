- between: [ERGOTS]
  and: [CYP3A4_INHIBITORS]
  severity: major
  note: The ergot medicine builds up and can cut off blood to the limbs or brain.
  advice: These must not be taken together. Ask your prescriber for an alternative.
  sources: [dihydroergotamine, ONC]

- between: [CYP3A4_OPIOIDS]
  and: [CYP3A4_INHIBITORS]
  severity: major
  note: The opioid builds up, which can slow or stop breathing.
  advice: Ask your prescriber whether the dose should change. Call emergency services if someone is hard to wake.
  sources: [fentanyl, oxycodone]

- between: [alprazolam, midazolam, triazolam, estazolam, daridorexant, lemborexant, suvorexant, eszopiclone]
  and: [STRONG_3A4_INHIBITORS, erythromycin, fluconazole]
  severity: major
  note: The sedative builds up, causing deep, long drowsiness and slowed breathing.
  advice: Speak to your prescriber before taking both.
  sources: [alprazolam, triazolam, midazolam]

- between:
    - alprazolam
    - midazolam
    - triazolam
    - estazolam
    - chlordiazepoxide
    - clonazepam
    - clorazepate
    - diazepam
    - SLEEPING_TABLETS
    - buspirone
    - mirtazapine
    - ramelteon
    - trazodone
  and: [CYP3A4_INHIBITORS, cimetidine, fluvoxamine]
  severity: moderate
  note: Drowsiness and dizziness can be stronger and last longer.
  advice: Ask whether you need a lower dose, and do not drive if sleepy.
  sources: [alprazolam, diazepam, buspirone]

- between: [buspirone, guanfacine, trazodone, vilazodone]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: Levels can rise severalfold, causing heavy drowsiness, low blood pressure and fainting.
  advice: Ask your prescriber about a lower dose before taking both.
  sources: [buspirone, guanfacine, trazodone]

- between: [CYP3A4_ANTIPSYCHOTICS, iloperidone]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: The antipsychotic builds up, causing heavy sedation, low blood pressure and heart rhythm problems.
  advice: Speak to your prescriber first, as it needs a much lower dose or an alternative.
  sources: [quetiapine, lurasidone]

- between: [lurasidone]
  and: [MODERATE_3A4_INHIBITORS]
  severity: major
  note: Lurasidone levels can double, causing sedation and abnormal movements.
  advice: Ask your prescriber about halving the dose.
  sources: [lurasidone]

- between:
    - CYP3A4_ANTIPSYCHOTICS
    - aripiprazole
    - brexpiprazole
    - clozapine
    - guanfacine
    - haloperidol
    - pimavanserin
    - risperidone
    - valbenazine
  and: [CYP3A4_INHIBITORS]
  severity: moderate
  note: Levels rise, with more drowsiness, dizziness or restlessness.
  advice: Ask your prescriber whether the dose should be lowered.
  sources: [aripiprazole, clozapine, FDA]

- between: [pimozide, cisapride, domperidone]
  and: [CYP3A4_INHIBITORS, fluvoxamine, zileuton]
  severity: major
  note: Levels rise, which can set off a fatal heart rhythm.
  advice: These must not be taken together. Ask your prescriber for an alternative.
  sources: [pimozide, itraconazole]

- between:
    - amiodarone
    - disopyramide
    - dronedarone
    - quinidine
    - quinine
    - propafenone
    - ranolazine
    - bedaquiline
    - lumefantrine
    - mefloquine
    - salmeterol
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: Levels rise, which can set off a dangerous heart rhythm.
  advice: Speak to your prescriber before taking both. Fainting or palpitations need emergency care.
  sources: [dronedarone, ranolazine, salmeterol]

- between: [ranolazine]
  and: [MODERATE_3A4_INHIBITORS]
  severity: major
  note: Ranolazine levels can double, causing dizziness and heart rhythm changes.
  advice: Ask your prescriber about the lower dose limit for this pair.
  sources: [ranolazine]

- between: [flecainide]
  and: [HIV_PROTEASE_INHIBITORS, cobicistat]
  severity: major
  note: Flecainide builds up and can set off a dangerous heart rhythm.
  advice: Speak to your heart specialist before taking both.
  sources: [ritonavir, tipranavir]

- between: [ivabradine, mavacamten]
  and: [CYP3A4_INHIBITORS]
  severity: major
  note: The heart medicine builds up and can slow or weaken the heart too much.
  advice: Speak to your heart specialist before taking both.
  sources: [ivabradine]

- between: [eplerenone, finerenone]
  and: [CYP3A4_INHIBITORS]
  severity: major
  note: Levels rise, which can push potassium dangerously high.
  advice: Speak to your prescriber first, as it needs a lower dose or an alternative.
  sources: [eplerenone]

- between: [DIHYDROPYRIDINES, RATE_SLOWING_CALCIUM_BLOCKERS]
  and: [STRONG_3A4_INHIBITORS, erythromycin]
  severity: major
  note: The calcium blocker builds up, which can cause very low blood pressure, swelling and kidney injury.
  advice: Ask your prescriber about a lower dose or an alternative. Report faintness or a slow pulse.
  sources: [clarithromycin, nimodipine, itraconazole]

- between: [DIHYDROPYRIDINES, RATE_SLOWING_CALCIUM_BLOCKERS]
  and: [MODERATE_3A4_INHIBITORS, cimetidine, cyclosporine]
  severity: moderate
  note: Calcium blocker levels rise, with more dizziness, flushing or ankle swelling.
  advice: Check your blood pressure, and report faintness.
  sources: [amlodipine, nifedipine]

- between: [aliskiren]
  and: [cyclosporine, itraconazole]
  severity: major
  note: Aliskiren builds up severalfold, lowering blood pressure and raising potassium.
  advice: Ask your prescriber for an alternative.
  sources: [aliskiren]

- between: [alfuzosin, silodosin, tamsulosin, PDE5_INHIBITORS, riociguat]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: Levels rise severalfold, and blood pressure can fall enough to make you faint.
  advice: Speak to your prescriber first, as it needs a much lower dose or an alternative.
  sources: [alfuzosin, tamsulosin, sildenafil, avanafil]

- between: [alfuzosin, doxazosin, silodosin, tamsulosin, PDE5_INHIBITORS]
  and: [CYP3A4_INHIBITORS, cimetidine]
  severity: moderate
  note: Levels rise, with more dizziness, flushing or headache.
  advice: Ask your prescriber whether you need a lower dose.
  sources: [tamsulosin, vardenafil]

- between: [flibanserin]
  and: [CYP3A4_INHIBITORS, ciprofloxacin]
  severity: major
  note: Flibanserin builds up and can cause very low blood pressure and fainting.
  advice: These must not be taken together. Ask your prescriber how long to leave between them.
  sources: [flibanserin]

- between: [colchicine]
  and: [CYP3A4_INHIBITORS, PGP_INHIBITORS]
  severity: major
  note: Colchicine can build to fatal levels, above all if the kidneys or liver are weak.
  advice: Speak to your prescriber before taking both. Vomiting, diarrhoea or muscle weakness need urgent care.
  sources: [colchicine]

- between: [CALCINEURIN_INHIBITORS, MTOR_INHIBITORS]
  and: [CYP3A4_INHIBITORS, amiodarone, chloramphenicol, danazol, nicardipine, cannabidiol]
  severity: major
  note: The immune medicine builds up, which can damage the kidneys and nerves and invite infection.
  advice: Speak to your specialist before the first dose, as levels must be checked and the dose changed.
  sources: [tacrolimus, cyclosporine, everolimus, cannabidiol]

- between: [CYP3A4_TARGETED_CANCER_MEDICINES, CYP3A4_CHEMOTHERAPY]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: The cancer medicine builds up, and its side effects can become life-threatening.
  advice: Speak to your cancer team before taking both.
  sources: [dasatinib, irinotecan, vincristine]

- between: [VINCA_ALKALOIDS, bosutinib, cobimetinib, ibrutinib, irinotecan, olaparib, venetoclax]
  and: [MODERATE_3A4_INHIBITORS]
  severity: major
  note: The cancer medicine can build up, lowering blood counts and worsening other side effects.
  advice: Check with your cancer team before taking both.
  sources: [bosutinib, ibrutinib, ONC]

- between: [irinotecan]
  and: [amiodarone, cimetidine, gemfibrozil]
  severity: major
  note: Irinotecan may be cleared more slowly, causing severe diarrhoea and low blood counts.
  advice: Check with your cancer team before your next treatment.
  sources: [irinotecan, ONC]

- between: [CYP3A4_TARGETED_CANCER_MEDICINES, CYP3A4_CHEMOTHERAPY]
  and: [MODERATE_3A4_INHIBITORS, cyclosporine]
  severity: moderate
  note: Levels of the cancer medicine may rise.
  advice: Tell your cancer team, and report worse side effects.
  sources: [FDA, INFERRED]

- between: [CYP3A4_STEROIDS]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: The steroid builds up, even from an inhaler or nose spray, and over weeks can shut down the adrenal glands.
  advice: Ask your prescriber about another steroid. Do not stop it suddenly.
  sources: [fluticasone, budesonide, ritonavir]

- between: [CORTICOSTEROIDS, budesonide]
  and: [CYP3A4_INHIBITORS, OESTROGENS]
  severity: moderate
  note: Steroid levels can rise, with more swelling, sleeplessness and high blood sugar.
  advice: Tell your prescriber if you take both for more than a few days.
  sources: [prednisone, methylprednisolone]

- between: [eletriptan]
  and: [STRONG_3A4_INHIBITORS, erythromycin]
  severity: major
  note: Eletriptan builds up and can narrow the heart's arteries.
  advice: Leave 72 hours after the other medicine, or ask for another migraine treatment.
  sources: [eletriptan]

- between: [rimegepant, ubrogepant]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: The migraine medicine builds up to many times its usual level.
  advice: Ask your prescriber for another migraine treatment.
  sources: [ubrogepant, rimegepant]

- between: [eletriptan, rimegepant, ubrogepant]
  and: [MODERATE_3A4_INHIBITORS, PGP_INHIBITORS]
  severity: moderate
  note: Levels of the migraine medicine rise.
  advice: Ask a pharmacist about a lower dose, and how long to wait before another.
  sources: [ubrogepant, rimegepant]

- between: [tolvaptan]
  and: [CYP3A4_INHIBITORS]
  severity: major
  note: Tolvaptan builds up, causing dehydration and a dangerously fast rise in sodium.
  advice: Speak to your specialist before taking both.
  sources: [tolvaptan]

- between: [naloxegol]
  and: [CYP3A4_INHIBITORS]
  severity: major
  note: Naloxegol builds up and can bring on opioid withdrawal.
  advice: Ask your prescriber for another laxative.
  sources: [naloxegol]

- between: [tofacitinib, upadacitinib, ruxolitinib]
  and: [STRONG_3A4_INHIBITORS, fluconazole]
  severity: major
  note: Levels rise, and with them the risk of serious infection.
  advice: Ask your specialist about a lower dose.
  sources: [tofacitinib, ruxolitinib]

- between: [bromocriptine, cabergoline]
  and: [STRONG_3A4_INHIBITORS, erythromycin]
  severity: major
  note: Levels rise severalfold, causing sickness, fainting and confusion.
  advice: Ask your prescriber before taking both.
  sources: [bromocriptine]

- between:
    - darifenacin
    - fesoterodine
    - oxybutynin
    - solifenacin
    - tolterodine
    - aprepitant
    - cinacalcet
    - donepezil
    - dutasteride
    - ethosuximide
    - galantamine
    - praziquantel
    - saxagliptin
    - vilanterol
    - mometasone (nasal)
    - almotriptan
    - darolutamide
    - dronabinol
    - levomilnacipran
    - roflumilast
    - gefitinib
    - nintedanib
  and: [STRONG_3A4_INHIBITORS]
  severity: moderate
  note: One medicine slows the removal of the other, so side effects are likelier.
  advice: Ask your prescriber whether a lower dose is needed.
  sources: [solifenacin, aprepitant, vilanterol]

- between: [loperamide]
  and: [STRONG_3A4_INHIBITORS, cimetidine, erythromycin, gemfibrozil]
  severity: major
  note: Loperamide builds up, and at high doses can cause a dangerous heart rhythm.
  advice: Ask a pharmacist first, and never take more than the packet says.
  sources: [loperamide]

- between: [avanafil, vardenafil]
  and: [MODERATE_3A4_INHIBITORS]
  severity: major
  note: Levels can triple, risking fainting or an erection that will not go down.
  advice: Ask your prescriber about the lower dose limit for this pair.
  sources: [avanafil, vardenafil, NDF-RT]

- between: [aprepitant, tretinoin]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: The medicine from your cancer team builds up, making its side effects much likelier.
  advice: Speak to your cancer team before taking both.
  sources: [aprepitant, tretinoin]

- between: [cyclosporine]
  and: [VINCA_ALKALOIDS, doxorubicin, etoposide, silodosin]
  severity: major
  note: Cyclosporine blocks the pump that clears the other medicine, which can reach harmful levels.
  advice: Speak to your specialist before taking both.
  sources: [vincristine, silodosin, NDF-RT]

- between: [avanafil, ranolazine, ubrogepant, praziquantel, colchicine]
  and: [cimetidine, ciprofloxacin, cyclosporine, fluvoxamine]
  severity: moderate
  note: One medicine slows the removal of the other a little.
  advice: Ask a pharmacist whether you need a lower dose.
  sources: [ubrogepant, NDF-RT]

- between: [colchicine]
  and: [azithromycin, digoxin, tacrolimus]
  severity: moderate
  note: Colchicine's side effects on the gut and muscles may be likelier.
  advice: Report diarrhoea, muscle pain or weakness promptly.
  sources: [colchicine, NDF-RT]

- between: [CALCINEURIN_INHIBITORS]
  and:
    - DIHYDROPYRIDINES
    - MTOR_INHIBITORS
    - allopurinol
    - azithromycin
    - carvedilol
    - cimetidine
    - clotrimazole
    - dexlansoprazole
    - ethinyl estradiol
    - fluvoxamine
    - lansoprazole
    - methylprednisolone
    - metoclopramide
    - metronidazole
    - somatropin
    - terbinafine
    - testosterone
    - tinidazole
  severity: moderate
  note: Levels of the immune medicine can shift, most often upwards.
  advice: Tell your specialist, who may check the level.
  sources: [cyclosporine, tacrolimus]

- between: [amiodarone]
  and: [fentanyl]
  severity: major
  note: The pulse and blood pressure can fall dangerously, and the opioid can build up.
  advice: Tell your prescriber or anaesthetist that you take amiodarone.
  sources: [amiodarone]

- between: [OESTROGENS, CONTRACEPTIVE_HORMONES]
  and: [itraconazole, ketoconazole, voriconazole, clarithromycin, erythromycin]
  severity: moderate
  note: Hormone levels can rise, causing nausea or tender breasts. Contraception still works.
  advice: Tell your prescriber if side effects trouble you.
  sources: [estradiol, voriconazole]

- between: [amiodarone, disopyramide, dronedarone, quinidine]
  and: [MODERATE_3A4_INHIBITORS, cimetidine]
  severity: moderate
  note: The heart rhythm medicine can build up.
  advice: Tell your heart specialist, and report palpitations or faintness.
  sources: [amiodarone, FDA]

- between: [lemborexant]
  and: [MODERATE_3A4_INHIBITORS]
  severity: major
  note: Lemborexant builds up severalfold, leaving you heavily sedated into the next day.
  advice: Ask your prescriber about another sleep treatment before taking both.
  sources: [lemborexant]

- between: [venetoclax]
  and: [PGP_INHIBITORS, ciprofloxacin]
  severity: major
  note: Venetoclax builds up, which can harm the kidneys and lower blood counts.
  advice: Call your cancer team before taking both, as its dose must be cut.
  sources: [venetoclax]

- between: [isavuconazonium, ivacaftor, macitentan, maraviroc, deflazacort, valbenazine]
  and: [STRONG_3A4_INHIBITORS]
  severity: major
  note: One medicine blocks the removal of the other, whose level can double or go far higher.
  advice: Speak to your specialist first, as it needs a lower dose or an alternative.
  sources: [isavuconazonium, macitentan, maraviroc, valbenazine]

- between: [ivacaftor, deflazacort]
  and: [MODERATE_3A4_INHIBITORS]
  severity: major
  note: One medicine slows the removal of the other enough that its usual dose is too much.
  advice: Ask your specialist for the reduced schedule before taking both.
  sources: [ivacaftor, deflazacort]

- between: [nintedanib]
  and: [erythromycin]
  severity: moderate
  note: Nintedanib levels can rise, worsening diarrhoea and nausea.
  advice: Tell your lung specialist about the antibiotic.
  sources: [nintedanib]
