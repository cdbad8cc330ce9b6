- between: [QT_HIGH_RISK, QT_KNOWN_RISK]
  severity: major
  note: Both delay the heart's electrical reset (the QT interval), and together can set off a life-threatening rhythm.
  advice: Ask your prescriber before taking both, as you may need an ECG or an alternative. Fainting or palpitations need emergency care.
  sources: [amiodarone, citalopram, ziprasidone, azithromycin]

- between: [QT_HIGH_RISK]
  and: [QT_POSSIBLE_RISK]
  severity: major
  note: One delays the heart's electrical reset (the QT interval) and the other can add to it, risking a dangerous rhythm.
  advice: Ask your prescriber whether you need an ECG or an alternative. Fainting or palpitations need emergency care.
  sources: [sotalol, thioridazine, methadone]

- between: [QT_KNOWN_RISK]
  and: [QT_POSSIBLE_RISK]
  severity: moderate
  note: Both can lengthen the heart's QT interval. It matters most with heart disease, low potassium or high doses.
  advice: Tell your prescriber about any heart problem. Get urgent care for fainting or palpitations.
  sources: [ondansetron, quetiapine, hydroxyzine]

- between: [QT_HIGH_RISK]
  and: [BETA_AGONISTS, famotidine, metoclopramide, metronidazole, oxytocin, sulfamethoxazole, tamoxifen, aripiprazole]
  severity: moderate
  note: This may add a little to the risk of an abnormal heart rhythm.
  advice: Report palpitations or fainting. Keep using a reliever inhaler when you need it.
  sources: [formoterol, metronidazole]

- between: [POTASSIUM_LOSING_DIURETICS, amphotericin b]
  and: [amiodarone, arsenic trioxide, dofetilide, dronedarone, droperidol, pimozide, sotalol, thioridazine, ziprasidone]
  severity: major
  note: Losing potassium and magnesium makes a dangerous heart rhythm much likelier with this medicine.
  advice: Check that your prescriber knows of both, and keep your blood tests. Call them if you have vomiting or diarrhoea.
  sources: [dofetilide, droperidol, sotalol]

- between: [POTASSIUM_LOSING_DIURETICS]
  and: [QT_HIGH_RISK, flecainide]
  severity: moderate
  note: Water tablets can lower potassium, which makes an abnormal heart rhythm likelier.
  advice: Keep your blood tests, and report palpitations or fainting.
  sources: [methadone, citalopram]

- between: [dofetilide]
  and:
    - cimetidine
    - dolutegravir
    - bictegravir
    - itraconazole
    - ketoconazole
    - lamotrigine
    - megestrol
    - prochlorperazine
    - trimethoprim
    - verapamil
    - amiloride
    - triamterene
  severity: major
  note: Dofetilide builds up, and can cause a fatal heart rhythm.
  advice: Speak to your heart specialist before taking both.
  sources: [dofetilide]

- between: [dofetilide]
  and: [CYP3A4_INHIBITORS, metformin]
  severity: moderate
  note: Dofetilide levels may rise.
  advice: Tell your heart specialist, who may want an ECG.
  sources: [dofetilide]

- between: [procainamide]
  and: [cimetidine, trimethoprim]
  severity: major
  note: Procainamide builds up, and can disturb the heartbeat.
  advice: Tell your heart team, who may check its level.
  sources: [NDF-RT]

- between: [RATE_SLOWING_CALCIUM_BLOCKERS, amiodarone, dronedarone]
  and: [HEART_SLOWERS, disopyramide, flecainide]
  severity: major
  note: Both slow the heart and weaken its beat, which can cause heart block, very low blood pressure or heart failure.
  advice: Take both only if your heart specialist planned it. Get urgent care for fainting, breathlessness or a very slow pulse.
  sources: [verapamil, diltiazem, amiodarone]

- between: [clonidine]
  and: [BETA_BLOCKERS, RATE_SLOWING_CALCIUM_BLOCKERS]
  severity: major
  note: The pulse can become very slow, and blood pressure can surge if clonidine is missed or stopped.
  advice: Do not miss doses or stop either on your own. Report faintness or a very slow pulse.
  sources: [clonidine, atenolol]

- between: [disopyramide]
  and: [BETA_BLOCKERS]
  severity: major
  note: Both weaken the heartbeat, which can cause a very slow pulse or heart failure.
  advice: Take both only under a heart specialist.
  sources: [disopyramide]

- between: [S1P_MODULATORS, ceritinib, crizotinib]
  and: [HEART_SLOWERS]
  severity: major
  note: The heart can slow severely or block, most of all with the first doses.
  advice: Tell your specialist before starting, as you may need monitoring.
  sources: [fingolimod, crizotinib]

- between: [amiodarone]
  and: [sofosbuvir, ledipasvir]
  severity: major
  note: The heart can slow enough to stop or to need a pacemaker.
  advice: Tell your liver specialist if you have taken amiodarone in the last few months.
  sources: [sofosbuvir]

- between: [HEART_SLOWERS]
  and:
    - CHOLINESTERASE_INHIBITORS
    - clonidine
    - digoxin
    - flecainide
    - guanfacine
    - ivabradine
    - lacosamide
    - mefloquine
    - octreotide
    - pasireotide
    - propafenone
    - thalidomide
    - lasmiditan
  severity: moderate
  note: Both can slow the pulse.
  advice: Check your pulse now and then, and report dizziness or fainting.
  sources: [metoprolol, digoxin, donepezil]

- between: [digoxin]
  and: [PGP_INHIBITORS, MACROLIDES, quinine, tetracycline]
  severity: major
  note: Digoxin builds up, causing sickness, confusion, changed vision and dangerous heart rhythms.
  advice: Ask your prescriber about a lower dose and a blood level. Report those signs the same day.
  sources: [digoxin, FDA]

- between: [digoxin]
  and: [POTASSIUM_LOSING_DIURETICS, CORTICOSTEROIDS, CALCIUM_SALTS, VITAMIN_D, amphotericin b, fludrocortisone]
  severity: moderate
  note: Low potassium or high calcium makes the heart more sensitive to digoxin.
  advice: Keep your blood tests. Report sickness, changed vision or an uneven pulse.
  sources: [digoxin, furosemide, calcitriol]

- between: [digoxin]
  and:
    - NSAIDS
    - PROTON_PUMP_INHIBITORS
    - TETRACYCLINES
    - HIV_PROTEASE_INHIBITORS
    - alprazolam
    - atorvastatin
    - canagliflozin
    - captopril
    - fluoxetine
    - gentamicin
    - hydroxychloroquine
    - mirabegron
    - nefazodone
    - spironolactone
    - telmisartan
    - ticagrelor
    - tolvaptan
    - trazodone
    - trimethoprim
    - vandetanib
    - velpatasvir
    - nifedipine
    - valbenazine
    - isavuconazonium
    - lenalidomide
  severity: moderate
  note: Digoxin levels can rise.
  advice: Your prescriber may check the level. Report sickness, confusion or changed vision.
  sources: [digoxin]

- between: [digoxin]
  and: [ANTACIDS, PHENYTOINS, THYROID_HORMONES, acarbose, metoclopramide, rifampin, sucralfate, sulfasalazine]
  severity: moderate
  note: Digoxin may work less well.
  advice: Ask a pharmacist about spacing the doses or checking the level.
  sources: [digoxin]

- between: [QT_POSSIBLE_RISK]
  severity: minor
  note: Each has a small effect on the heart's QT interval, which rarely matters at usual doses.
  advice: Tell your prescriber if you have a heart rhythm problem or have fainted.
  sources: [INFERRED]

- between: [trazodone, fluoxetine, hydroxyzine, TRICYCLICS]
  and: [QT_KNOWN_RISK]
  except: [azithromycin, escitalopram, ondansetron, quetiapine]
  severity: major
  note: Both can lengthen the heart's QT interval, and labels advise against pairing them because of rare but dangerous rhythms.
  advice: Check that your prescriber knows of both, and of any heart problem. Fainting or palpitations need emergency care.
  sources: [trazodone, fluoxetine, ciprofloxacin]

- between: [lidocaine, mexiletine]
  and: [ANTIARRHYTHMICS, HIV_PROTEASE_INHIBITORS, cobicistat, erythromycin, mexiletine, propranolol]
  severity: moderate
  note: Levels or effects on the heart can add up, causing dizziness, tingling or a slow pulse.
  advice: Tell whoever treats you about both. A small numbing injection rarely matters.
  sources: [amiodarone, darunavir]

- between: [digoxin]
  and: [PRESSORS, DECONGESTANTS, dofetilide]
  severity: moderate
  note: An abnormal heart rhythm is likelier with both.
  advice: Report palpitations. Never hold back epinephrine in a severe allergic reaction.
  sources: [digoxin]

- between: [digoxin]
  and: [flibanserin, ledipasvir, suvorexant, venetoclax, ibrutinib, lasmiditan]
  severity: moderate
  note: More digoxin may be absorbed, causing sickness or a slow pulse.
  advice: Ask for a digoxin level after the other medicine starts.
  sources: [flibanserin, ledipasvir, suvorexant, venetoclax]

- between: [dantrolene]
  and: [RATE_SLOWING_CALCIUM_BLOCKERS]
  severity: major
  note: The pair has caused high potassium and collapse of the circulation, chiefly when dantrolene is injected.
  advice: Ask your prescriber about an alternative, and tell any anaesthetist.
  sources: [dantrolene]

- between: [ceritinib, crizotinib]
  and: [S1P_MODULATORS, clonidine]
  severity: major
  note: Both slow the pulse, and together they can make you faint.
  advice: Ask your cancer team about an alternative, or about checks of your pulse and ECG.
  sources: [crizotinib]
