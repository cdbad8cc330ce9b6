- between: [PDE5_INHIBITORS, riociguat]
  and: [NITRATES, riociguat, vericiguat]
  severity: major
  note: Blood pressure can collapse, causing a heart attack or stroke.
  advice: These must not be taken together, so speak to your prescriber first. With chest pain, tell the emergency team what you took and when.
  sources: [sildenafil, riociguat]

- between: [PDE5_INHIBITORS]
  and: [ALPHA_BLOCKERS]
  severity: moderate
  note: Both widen blood vessels, and you may faint on standing.
  advice: Ask your prescriber about a low starting dose and spacing them apart.
  sources: [sildenafil, tamsulosin]

- between: [PDE5_INHIBITORS, NITRATES]
  and: [BLOOD_PRESSURE_MEDICINES]
  severity: minor
  note: Blood pressure may dip a little further than usual.
  advice: Stand up slowly, and mention any dizziness to your prescriber.
  sources: [tadalafil, nitroglycerin]

- between:
    - ALPHA_BLOCKERS
    - isocarboxazid
    - phenelzine
    - tranylcypromine
    - chlorpromazine
    - clozapine
    - iloperidone
    - quetiapine
    - risperidone
    - levodopa
    - tizanidine
  and: [BLOOD_PRESSURE_MEDICINES]
  except: [tamsulosin, silodosin]
  severity: moderate
  note: Blood pressure can drop when you stand, causing dizziness and falls.
  advice: Get up slowly, above all at night and after a dose change. Report fainting.
  sources: [prazosin, quetiapine, levodopa]

- between: [ERGOTS]
  and: [TRIPTANS]
  severity: major
  note: Both narrow arteries, and together can starve the heart or brain of blood.
  advice: Leave at least 24 hours between them.
  sources: [sumatriptan, dihydroergotamine]

- between: [ERGOTS, bromocriptine, cabergoline]
  and: [DECONGESTANTS, PRESSORS, ERGOTS]
  severity: major
  note: Blood vessels can clamp down, causing very high blood pressure or cold, painful limbs.
  advice: Ask your prescriber before taking both. Never hold back epinephrine in a severe allergic reaction.
  sources: [dihydroergotamine, bromocriptine]

- between: [ERGOTS]
  and: [BETA_BLOCKERS, NITRATES, nicotine, fluoxetine, fluvoxamine, zileuton]
  severity: moderate
  note: The ergot medicine may narrow arteries more than usual.
  advice: Get urgent care for chest pain or cold, numb fingers and toes.
  sources: [dihydroergotamine, nitroglycerin]

- between: [epinephrine]
  and: [NONSELECTIVE_BETA_BLOCKERS]
  severity: major
  note: Blood pressure can surge while the pulse slows, and epinephrine may relieve an allergic reaction less well.
  advice: Still use epinephrine in an emergency, and tell the crew. Ask your prescriber whether another medicine would suit you.
  sources: [epinephrine, propranolol]

- between: [TRICYCLICS]
  and: [epinephrine, norepinephrine, ephedrine, phenylephrine]
  severity: major
  note: Tricyclics magnify the effect on the heart, risking very high blood pressure or an abnormal rhythm.
  advice: Ask a pharmacist before using a decongestant, and tell your dentist. Still use epinephrine in an emergency.
  sources: [epinephrine, imipramine]

- between: [DECONGESTANTS, STIMULANTS, epinephrine]
  and: [BETA_AGONISTS, SNRIS, STIMULANTS, THEOPHYLLINES, TRICYCLICS, atomoxetine, caffeine]
  severity: moderate
  note: Both can speed the heart and raise blood pressure.
  advice: Check your blood pressure, and report palpitations or chest pain.
  sources: [albuterol, atomoxetine, INFERRED]

- between: [pseudoephedrine, phenylephrine, STIMULANTS]
  and: [BLOOD_PRESSURE_MEDICINES]
  severity: moderate
  note: This can push blood pressure up, working against its treatment.
  advice: Check your blood pressure more often while you take both.
  sources: [methylphenidate, INFERRED]

- between: [NSAIDS]
  and: [BETA_BLOCKERS]
  except: [carteolol, levobunolol, timolol]
  severity: moderate
  note: Regular anti-inflammatory painkillers can raise blood pressure and blunt the beta blocker.
  advice: An occasional dose matters little. Check your blood pressure if you take them for longer.
  sources: [naproxen]

- between: [NONSELECTIVE_BETA_BLOCKERS]
  and: [BETA_AGONISTS, THEOPHYLLINES]
  severity: major
  note: This beta blocker, even as eye drops, can tighten the airways and stop the breathing medicine from working.
  advice: Ask your prescriber promptly about an alternative. Keep using your reliever, and get emergency care if it does not help.
  sources: [albuterol, propranolol]

- between: [SELECTIVE_BETA_BLOCKERS]
  and: [BETA_AGONISTS, THEOPHYLLINES, epinephrine]
  severity: moderate
  note: At higher doses the beta blocker can weaken the other medicine's effect on the airways.
  advice: Tell your prescriber if you wheeze more or need your reliever more often.
  sources: [albuterol, metoprolol]

- between: [clonidine]
  and: [TRICYCLICS]
  severity: major
  note: Tricyclics can stop clonidine working, and worsen the surge in blood pressure if it is missed.
  advice: Ask your prescriber before taking both, and check your blood pressure more often.
  sources: [clonidine]

- between: [clonidine]
  and: [milnacipran, mirtazapine]
  severity: moderate
  note: The antidepressant can stop clonidine from lowering blood pressure.
  advice: Check your blood pressure more often, and report a rise.
  sources: [milnacipran]

- between: [magnesium sulfate]
  and: [DIHYDROPYRIDINES]
  severity: moderate
  note: Magnesium by drip can add to low blood pressure and muscle weakness.
  advice: Tell the hospital team what you take.
  sources: [INFERRED]

- between: [BETA_BLOCKERS]
  and: [DIHYDROPYRIDINES]
  severity: minor
  note: This is a usual pairing. Now and then it lowers blood pressure too far.
  advice: Mention dizziness or new breathlessness to your prescriber.
  sources: [nifedipine]

- between: [BETA_BLOCKERS]
  and: [methyldopa, OLDER_ANTIPSYCHOTICS]
  severity: moderate
  note: Blood pressure can fall further than intended.
  advice: Get up slowly, and report dizziness or fainting.
  sources: [propranolol]

- between: [epinephrine]
  and: [PHENOTHIAZINES, promethazine, doxazosin, prazosin, terazosin]
  severity: moderate
  note: Epinephrine may raise blood pressure less well than it should.
  advice: Still use epinephrine in an emergency, and tell the crew what you take.
  sources: [epinephrine, promethazine]

- between: [COMT_INHIBITORS]
  and: [PRESSORS, methyldopa, apomorphine]
  severity: moderate
  note: The other medicine's effect on pulse and blood pressure can be magnified.
  advice: Tell whoever treats you. In a severe allergic reaction, still use epinephrine.
  sources: [entacapone]

- between: [midodrine]
  and: [DECONGESTANTS, STIMULANTS, TRICYCLICS, droxidopa, fludrocortisone]
  severity: moderate
  note: Blood pressure can climb too high, most of all when you lie down.
  advice: Check with your prescriber, and measure your pressure lying down.
  sources: [midodrine, INFERRED]

- between: [midodrine]
  and: [BETA_BLOCKERS, ALPHA_BLOCKERS, digoxin]
  severity: moderate
  note: The pulse may slow too much, or the two may work against each other.
  advice: Report dizziness, fainting or a slow pulse.
  sources: [midodrine]

- between: [tizanidine]
  and: [CENTRAL_ALPHA_AGONISTS]
  severity: major
  note: They act in the same way, and blood pressure can fall far enough to make you faint.
  advice: Ask your prescriber about an alternative before taking both.
  sources: [tizanidine]
