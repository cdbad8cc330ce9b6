- between: [MAO_INHIBITORS]
  and:
    - SEROTONIN_REUPTAKE_INHIBITORS
    - TRICYCLICS
    - SEROTONERGIC_OPIOIDS
    - LITHIUM
    - buspirone
    - cyclobenzaprine
    - dextromethorphan
    - fenfluramine
    - mirtazapine
    - nefazodone
    - st. john's wort extract
    - trazodone
    - tryptophan
  severity: major
  note: Serotonin can build to life-threatening levels, with agitation, fever, rigid muscles and seizures.
  advice: Speak to your prescriber before taking both, or one within two weeks of the other (five after fluoxetine).
  sources: [phenelzine, sertraline, ONC]

- between: [MAO_INHIBITORS]
  and:
    - STIMULANTS
    - DECONGESTANTS
    - PRESSORS
    - atomoxetine
    - bupropion
    - methyldopa
    - oxymetazoline
    - ozanimod
    - reserpine
    - viloxazine
  severity: major
  note: Blood pressure can surge high enough to cause a stroke.
  advice: Ask your prescriber before taking both, or one within two weeks of the other. Never hold back epinephrine in a severe allergic reaction.
  sources: [tranylcypromine, ONC]

- between: [MAO_INHIBITORS]
  and: [OPIOIDS]
  severity: major
  note: The reaction is unpredictable, from agitation and fever to slowed breathing and coma.
  advice: Tell whoever prescribes the opioid if you have had an MAO inhibitor in the last two weeks.
  sources: [morphine, oxycodone]

- between: [MAO_INHIBITORS]
  and: [sumatriptan, rizatriptan, zolmitriptan]
  severity: major
  note: The triptan builds up, which can narrow the heart's arteries or cause serotonin poisoning.
  advice: Ask your prescriber for another migraine treatment.
  sources: [sumatriptan, ONC]

- between: [NONSELECTIVE_MAO_INHIBITORS]
  and: [levodopa, COMT_INHIBITORS, TRIPTANS]
  severity: major
  note: Blood pressure can rise suddenly and dangerously.
  advice: Speak to your prescriber before taking both. A sudden severe headache is an emergency.
  sources: [levodopa, tranylcypromine]

- between: [MAO_INHIBITORS]
  and: [VMAT2_INHIBITORS, carbamazepine, apraclonidine (ophthalmic)]
  severity: major
  note: There is a risk of severe agitation, fever and high blood pressure.
  advice: Speak to your prescriber before taking both, or one within two weeks of the other.
  sources: [carbamazepine, tetrabenazine]

- between: [isocarboxazid, phenelzine, tranylcypromine]
  and: [SEDATING_ANTIHISTAMINES, BARBITURATES]
  severity: major
  note: The MAO inhibitor makes drowsiness and confusion stronger and longer lasting.
  advice: Ask a pharmacist before taking any sleep, cold, allergy or sickness remedy.
  sources: [isocarboxazid, doxylamine]

- between: [MAO_INHIBITORS]
  and: [BETA_AGONISTS, caffeine, modafinil, armodafinil, levodopa, brimonidine (ophthalmic)]
  severity: moderate
  note: Effects on the pulse and blood pressure can be stronger than usual.
  advice: Make sure your prescriber knows of both. Keep using a reliever inhaler when you need it.
  sources: [albuterol, modafinil]

- between: [MAO_INHIBITORS]
  and: [SEDATING_ANTIHISTAMINES]
  severity: moderate
  note: Drowsiness and dry mouth can be stronger and last longer.
  advice: Ask a pharmacist for a non-drowsy alternative.
  sources: [promethazine]

- between: [SEROTONERGIC_OPIOIDS]
  and:
    - SEROTONIN_REUPTAKE_INHIBITORS
    - TRICYCLICS
    - TRIPTANS
    - AMPHETAMINES
    - APPETITE_SUPPRESSANTS
    - LITHIUM
    - buspirone
    - dextromethorphan
    - mirtazapine
    - nefazodone
    - trazodone
  severity: major
  note: Both raise serotonin. Too much causes agitation, sweating, twitching and fever, and seizures are possible.
  advice: Check with your prescriber before taking both, and get urgent care if those signs appear.
  sources: [tramadol, fentanyl]

- between: [SEROTONIN_REUPTAKE_INHIBITORS]
  and: [TRICYCLICS]
  severity: major
  note: The tricyclic can build up and upset the heartbeat, and together they can cause serotonin poisoning.
  advice: Check that one prescriber planned both. Get urgent care for palpitations, or agitation with sweating and twitching.
  sources: [fluoxetine, amitriptyline]

- between: [SEROTONIN_REUPTAKE_INHIBITORS, TRICYCLICS, mirtazapine, nefazodone, trazodone]
  and: [APPETITE_SUPPRESSANTS, dextromethorphan, fenfluramine, st. john's wort extract]
  severity: major
  note: Added to an antidepressant, this can cause serotonin poisoning, with agitation, sweating, twitching and fever.
  advice: Ask a pharmacist for an alternative before taking it.
  sources: [sertraline, fluoxetine, INFERRED]

- between: [SEROTONIN_REUPTAKE_INHIBITORS, clomipramine, nefazodone, trazodone]
  and: [LITHIUM, TRIPTANS, nefazodone, trazodone]
  severity: major
  note: Both raise serotonin. Rarely it goes dangerously high, most often just after a start or a dose increase.
  advice: Prescribers often pair these on purpose, so check that yours knows of both. Agitation with sweating, twitching or fever needs urgent care.
  sources: [sertraline, venlafaxine, trazodone]

- between: [TRICYCLICS]
  and: [AMPHETAMINES, TRIPTANS, cyclobenzaprine, nefazodone, trazodone]
  severity: major
  note: Together they can strain the heart and, rarely, raise serotonin dangerously.
  advice: Check that your prescriber knows of both. Palpitations, or agitation with sweating and twitching, need urgent care.
  sources: [amphetamine, cyclobenzaprine, sumatriptan]

- between:
    - SEROTONIN_REUPTAKE_INHIBITORS
    - TRICYCLICS
    - TRIPTANS
    - LITHIUM
    - buspirone
    - cyclobenzaprine
    - mirtazapine
    - trazodone
  and:
    - OPIOIDS
    - AMPHETAMINES
    - ERGOTS
    - LITHIUM
    - buspirone
    - dextromethorphan
    - lasmiditan
    - metaxalone
    - mirtazapine
    - st. john's wort extract
  severity: moderate
  note: There is a small risk of too much serotonin.
  advice: Report agitation, sweating, shaking or diarrhoea, above all after a dose change.
  sources: [oxycodone, mirtazapine, buspirone]

- between: [ondansetron, granisetron, palonosetron]
  and: [SEROTONIN_REUPTAKE_INHIBITORS, SEROTONERGIC_OPIOIDS, MAO_INHIBITORS, mirtazapine]
  severity: moderate
  note: Serotonin poisoning has occasionally been reported with this pair.
  advice: Report agitation, sweating, twitching or palpitations.
  sources: [ondansetron]

- between: [cyproheptadine]
  and: [SEROTONIN_REUPTAKE_INHIBITORS]
  severity: moderate
  note: Cyproheptadine blocks serotonin, and can stop the antidepressant working.
  advice: Tell your prescriber if your mood dips.
  sources: [INFERRED]

- between: [MAO_INHIBITORS]
  and: [ziprasidone, metoclopramide, diphenoxylate]
  severity: major
  note: There is a risk of dangerously high blood pressure or serotonin.
  advice: Speak to your prescriber before taking both, or one within two weeks of the other.
  sources: [ziprasidone, metoclopramide, diphenoxylate]

- between: [isocarboxazid, phenelzine, tranylcypromine]
  and: [brimonidine (ophthalmic)]
  severity: major
  note: Brimonidine absorbed from the eye may build up, causing low blood pressure and drowsiness.
  advice: Ask your eye specialist for other drops.
  sources: [brimonidine]

- between: [NONSELECTIVE_MAO_INHIBITORS]
  and: [OLDER_ANTIPSYCHOTICS, oxcarbazepine]
  severity: moderate
  note: Drowsiness, low blood pressure and stiffness can be worse.
  advice: Check that your prescriber knows of both.
  sources: [tranylcypromine]

- between: [SEROTONIN_REUPTAKE_INHIBITORS, nefazodone, trazodone]
  and: [AMPHETAMINES, buspirone, cyclobenzaprine, methylphenidate, dexmethylphenidate, mirtazapine]
  severity: moderate
  note: Both can raise serotonin. Rarely it goes too high, most often just after a start or a dose increase.
  advice: Prescribers often pair these. Agitation with sweating, twitching or fever needs urgent care.
  sources: [sertraline, venlafaxine]

- between: [fluoxetine, paroxetine]
  and: [AMPHETAMINES]
  severity: major
  note: The antidepressant makes amphetamine build up, and together they can cause serotonin poisoning.
  advice: Check that your prescriber allowed for this in the dose. Agitation with sweating, twitching or fever needs urgent care.
  sources: [amphetamine]

- between: [meperidine, tapentadol, tramadol]
  and: [QUINOLONES, CHOLINESTERASE_INHIBITORS, STIMULANTS, THEOPHYLLINES, CARBAPENEMS, isoniazid]
  severity: moderate
  note: Both can make a seizure slightly likelier.
  advice: Keep to the prescribed doses, and tell your prescriber if you have ever had a seizure.
  sources: [INFERRED]
