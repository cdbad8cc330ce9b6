- between: [thioridazine, pimozide]
  and: [CYP2D6_INHIBITORS, SSRIS, BOOSTERS]
  severity: major
  note: The antipsychotic builds up, which can set off a fatal heart rhythm.
  advice: These must not be taken together. Ask your prescriber for an alternative.
  sources: [thioridazine, pimozide]

- between: [thioridazine]
  and: [pindolol, propranolol]
  severity: major
  note: Thioridazine builds up, which can set off a fatal heart rhythm.
  advice: Ask your prescriber for another beta blocker before taking both.
  sources: [thioridazine]

- between: [tamoxifen]
  and: [CYP2D6_INHIBITORS]
  severity: major
  note: The body activates less tamoxifen, which may weaken its protection against breast cancer.
  advice: Keep taking tamoxifen, and ask your cancer team about an alternative to the other medicine.
  sources: [paroxetine, FDA]

- between: [tamoxifen]
  and: [sertraline]
  severity: moderate
  note: At higher doses, sertraline may reduce how much tamoxifen the body activates.
  advice: Ask your cancer team whether another antidepressant would suit you better.
  sources: [FDA, NDF-RT]

- between: [codeine, tramadol]
  and: [STRONG_2D6_INHIBITORS]
  severity: major
  note: Pain relief can fail while side effects grow. When the other medicine stops, the same dose can become too strong.
  advice: Ask your prescriber for another painkiller. Do not take extra.
  sources: [codeine, tramadol]

- between:
    - TRICYCLICS
    - aripiprazole
    - atomoxetine
    - brexpiprazole
    - eliglustat
    - flecainide
    - haloperidol
    - iloperidone
    - metoclopramide
    - perphenazine
    - propafenone
    - vortioxetine
    - VMAT2_INHIBITORS
  and: [STRONG_2D6_INHIBITORS]
  severity: major
  note: One medicine blocks the enzyme that clears the other, which can build up enough to affect the heart or movement.
  advice: Ask your prescriber whether the dose allows for this. Report palpitations, stiffness or marked drowsiness.
  sources: [fluoxetine, aripiprazole, atomoxetine, FDA]

- between:
    - TRICYCLICS
    - PHENOTHIAZINES
    - AMPHETAMINES
    - aripiprazole
    - atomoxetine
    - clozapine
    - codeine
    - dextromethorphan
    - donepezil
    - flecainide
    - haloperidol
    - hydrocodone
    - mexiletine
    - oxycodone
    - propafenone
    - risperidone
    - tamsulosin
    - tolterodine
    - tramadol
    - venlafaxine
  and: [CYP2D6_INHIBITORS, BOOSTERS, cimetidine]
  severity: moderate
  note: One medicine slows the breakdown of the other, so side effects are likelier.
  advice: Tell your prescriber about new side effects, as a lower dose may do.
  sources: [bupropion, duloxetine, FDA]

- between: [carvedilol, metoprolol, nebivolol, propranolol, timolol]
  and: [CYP2D6_INHIBITORS, BOOSTERS, cimetidine, fluvoxamine]
  severity: moderate
  note: The beta blocker builds up, slowing the pulse and lowering blood pressure further.
  advice: Check your pulse, and report dizziness or unusual tiredness.
  sources: [metoprolol, FDA]

- between: [tizanidine]
  and: [CYP1A2_INHIBITORS, acyclovir, amiodarone, ethinyl estradiol, famotidine, propafenone, verapamil, deferasirox]
  severity: major
  note: Tizanidine can build up, causing very low blood pressure and heavy drowsiness.
  advice: Speak to your prescriber before taking both.
  sources: [tizanidine, ONC]

- between: [ramelteon, tasimelteon]
  and: [STRONG_1A2_INHIBITORS, amiodarone, ticlopidine]
  severity: major
  note: The sleep medicine can build up to many times its usual level.
  advice: Ask your prescriber for an alternative.
  sources: [ramelteon, ONC]

- between: [alosetron, clozapine, duloxetine, fezolinetant, pirfenidone, pomalidomide, rasagiline]
  and: [STRONG_1A2_INHIBITORS]
  severity: major
  note: One medicine blocks the enzyme that clears the other, which can reach harmful levels.
  advice: Speak to your prescriber first, as it needs a lower dose or an alternative.
  sources: [duloxetine, clozapine, ciprofloxacin]

- between:
    - asenapine
    - caffeine
    - clozapine
    - duloxetine
    - erlotinib
    - melatonin
    - olanzapine
    - pentoxifylline
    - ramelteon
    - ropinirole
    - zolmitriptan
    - zolpidem
    - lidocaine
    - mexiletine
  and: [CYP1A2_INHIBITORS]
  severity: moderate
  note: One medicine slows the breakdown of the other, so its effects are stronger and last longer.
  advice: Ask a pharmacist whether you need less, and report new side effects.
  sources: [ciprofloxacin, fluvoxamine, FDA]

- between: [THEOPHYLLINES]
  and: [CYP1A2_INHIBITORS, clarithromycin, erythromycin, disulfiram, norfloxacin, pentoxifylline, deferasirox]
  severity: major
  note: Theophylline builds up, which can cause seizures and dangerous heart rhythms.
  advice: Ask your prescriber about a lower dose and a blood level. Vomiting or a racing heart needs urgent care.
  sources: [theophylline, ciprofloxacin, deferasirox]

- between: [THEOPHYLLINES]
  and: [PHENYTOINS, carbamazepine, phenobarbital, primidone, rifampin, st. john's wort extract]
  severity: major
  note: Theophylline is cleared too fast to control breathing, then can build up when the other medicine stops.
  advice: Ask your prescriber for a blood level when either starts or stops.
  sources: [theophylline]

- between: [THEOPHYLLINES]
  and:
    - QUINOLONES
    - BARBITURATES
    - LITHIUM
    - allopurinol
    - caffeine
    - ethinyl estradiol
    - febuxostat
    - fluconazole
    - isoniazid
    - methotrexate
    - propafenone
    - ritonavir
    - RATE_SLOWING_CALCIUM_BLOCKERS
    - zafirlukast
  severity: moderate
  note: Blood levels can shift, and theophylline has little margin for error.
  advice: Ask whether you need a blood test. Report sickness, shaking or palpitations.
  sources: [theophylline]

- between: [THEOPHYLLINES, dipyridamole]
  and: [riociguat, adenosine, regadenoson]
  severity: major
  note: The effect on blood pressure and the heart becomes unpredictable.
  advice: Tell your heart team about both, and before any heart stress test.
  sources: [riociguat, adenosine]

- between: [gemfibrozil, clopidogrel]
  and: [GLITAZONES, enzalutamide, paclitaxel, repaglinide, selexipag]
  severity: major
  note: The other medicine builds up. With a diabetes tablet that means low blood sugar or fluid on the lungs.
  advice: Ask your prescriber about a lower dose or an alternative.
  sources: [gemfibrozil, repaglinide, FDA]

- between: [citalopram]
  and: [CYP2C19_INHIBITORS]
  severity: major
  note: Citalopram builds up, which at higher doses can disturb the heart's rhythm.
  advice: Ask your prescriber about the lower dose limit for this pair, or an alternative.
  sources: [citalopram]

- between: [cilostazol, clobazam, diazepam, escitalopram, tacrolimus]
  and: [CYP2C19_INHIBITORS]
  severity: moderate
  note: One medicine slows the breakdown of the other, whose level can rise.
  advice: Tell your prescriber about new side effects.
  sources: [omeprazole, FDA]

- between: [celecoxib, diclofenac, flurbiprofen, ibuprofen, meloxicam, piroxicam, fluvastatin, losartan, naproxen]
  and: [fluconazole, voriconazole]
  severity: moderate
  note: The antifungal slows the breakdown of the other medicine.
  advice: Ask a pharmacist whether the dose should change during a long course.
  sources: [fluconazole, celecoxib]

- between: [citalopram]
  and: [armodafinil, chloramphenicol, etravirine, lansoprazole, modafinil, oxcarbazepine]
  severity: moderate
  note: Citalopram levels may rise, which matters for the heart's rhythm at higher doses.
  advice: Ask your prescriber whether your dose is still right.
  sources: [NDF-RT]

- between: [fluoxetine, paroxetine, sertraline]
  and: [HIV_PROTEASE_INHIBITORS, cobicistat]
  severity: moderate
  note: Antidepressant levels can move up or down.
  advice: Tell your prescriber if your mood changes, or you feel agitated and sweaty.
  sources: [tipranavir, NDF-RT]

- between: [fluoxetine, fluvoxamine, sertraline]
  and: [alprazolam, zolpidem]
  severity: moderate
  note: Drowsiness can be stronger, and last into the next day.
  advice: Do not drive until you know how the pair affects you.
  sources: [zolpidem, fluoxetine]

- between: [rizatriptan]
  and: [propranolol]
  severity: moderate
  note: Propranolol raises the level of rizatriptan.
  advice: Ask your prescriber for the lower rizatriptan dose.
  sources: [rizatriptan]

- between: [tizanidine]
  and: [estradiol, ofloxacin, valacyclovir]
  severity: moderate
  note: Tizanidine may build up, adding to drowsiness and low blood pressure.
  advice: Ask a pharmacist before taking both.
  sources: [NDF-RT]

- between: [clozapine]
  and: [fluoxetine, paroxetine]
  severity: major
  note: Clozapine builds up, which can cause seizures and heavy sedation.
  advice: Ask your clozapine team about a blood level before starting or stopping either.
  sources: [clozapine, NDF-RT]

- between: [alosetron]
  and: [CYP1A2_INHIBITORS]
  severity: major
  note: Alosetron builds up, which can cause dangerous constipation or starve the bowel of blood.
  advice: Speak to your prescriber before taking both.
  sources: [alosetron]

- between: [repaglinide]
  and:
    - cyclosporine
    - abiraterone
    - leflunomide
    - trimethoprim
    - itraconazole
    - ketoconazole
    - deferasirox
    - letermovir
    - teriflunomide
  severity: moderate
  note: Repaglinide levels rise, and blood sugar can fall too low.
  advice: Test more often, and ask whether your dose needs a limit.
  sources: [repaglinide, abiraterone, leflunomide]

- between: [flibanserin]
  and: [CYP2C19_INHIBITORS, ethinyl estradiol]
  severity: moderate
  note: Flibanserin levels can rise, with more dizziness and fainting.
  advice: Tell your prescriber that you take both.
  sources: [flibanserin]

- between: [macitentan]
  and: [amiodarone, fluconazole]
  severity: major
  note: Macitentan can build up severalfold, with more fluid retention and strain on the liver.
  advice: Ask your specialist about an alternative before taking both.
  sources: [macitentan]

- between: [ozanimod]
  and: [gemfibrozil, rifampin]
  severity: major
  note: Gemfibrozil makes the active form of ozanimod build up, and rifampin clears it before it can work.
  advice: Ask your specialist about an alternative before taking both.
  sources: [ozanimod]

- between: [zolpidem]
  and: [ciprofloxacin]
  severity: major
  note: Zolpidem can build up, causing heavy sedation that lasts into the next day.
  advice: Ask your prescriber about an alternative for the length of the course.
  sources: [ciprofloxacin]

- between: [roflumilast]
  and: [cimetidine, erythromycin, fluvoxamine]
  severity: moderate
  note: Roflumilast levels rise, with more nausea, diarrhoea and sleeplessness.
  advice: Tell your prescriber if side effects grow or your mood changes.
  sources: [roflumilast]

- between: [darifenacin]
  and: [flecainide]
  severity: moderate
  note: Flecainide can build up and disturb the heartbeat.
  advice: Tell your heart specialist, and report palpitations or faintness.
  sources: [darifenacin]

- between: [nateglinide]
  and: [amiodarone]
  severity: moderate
  note: Nateglinide is cleared more slowly, so lows are likelier.
  advice: Check your blood sugar more often, and carry glucose.
  sources: [nateglinide]
