- between: [LITHIUM]
  and: [NSAIDS, RENIN_ANGIOTENSIN_BLOCKERS, POTASSIUM_LOSING_DIURETICS, metronidazole]
  severity: major
  note: The kidneys clear less lithium, which can reach poisonous levels within days.
  advice: Ask your prescriber first, and arrange a lithium level. Coarse shaking, vomiting, slurred speech or confusion need emergency care.
  sources: [lithium carbonate]

- between: [LITHIUM]
  and:
    - POTASSIUM_SPARING_DIURETICS
    - CARBONIC_ANHYDRASE_INHIBITORS
    - SGLT2_INHIBITORS
    - TETRACYCLINES
    - caffeine
    - sodium bicarbonate
    - tinidazole
  severity: moderate
  note: Lithium levels can move up or down.
  advice: Ask for a lithium level after this starts or stops.
  sources: [lithium carbonate]

- between: [LITHIUM]
  and: [OLDER_ANTIPSYCHOTICS, clozapine, risperidone]
  severity: major
  note: Rarely the pair causes confusion, stiffness and fever, with lasting harm to the brain.
  advice: They are sometimes paired on purpose. Get urgent care if those signs appear.
  sources: [lithium carbonate, haloperidol]

- between: [LITHIUM]
  and: [NEWER_ANTIPSYCHOTICS, RATE_SLOWING_CALCIUM_BLOCKERS, PHENYTOINS, carbamazepine, methyldopa]
  severity: moderate
  note: Shaking, unsteadiness and confusion are likelier, even with a normal lithium level.
  advice: Report these to your prescriber promptly.
  sources: [lithium carbonate]

- between: [valproate]
  and: [CARBAPENEMS]
  severity: major
  note: Valproate levels collapse within a day, and seizures can follow.
  advice: Tell the hospital team that you take valproate, so that they can choose another antibiotic.
  sources: [valproate, meropenem]

- between: [valproate]
  and: [lamotrigine]
  severity: major
  note: Lamotrigine levels double, raising the risk of a life-threatening rash.
  advice: The pair needs a lower, slower lamotrigine dose. Get urgent care for any rash, blisters or fever.
  sources: [lamotrigine]

- between: [valproate]
  and: [phenobarbital, primidone, topiramate, felbamate]
  severity: major
  note: Ammonia or the medicines themselves can build up, causing vomiting, confusion and deep drowsiness.
  advice: Keep your blood tests, and get urgent care if you become confused or very sleepy.
  sources: [valproate, topiramate]

- between: [valproate]
  and: [aspirin, amitriptyline, nortriptyline, warfarin, zidovudine, rufinamide]
  severity: moderate
  note: Levels of either can rise, causing drowsiness or easier bleeding.
  advice: Check that your prescriber knows of both.
  sources: [valproate]

- between: [lamotrigine]
  and: [ethinyl estradiol]
  severity: major
  note: Oestrogen can halve lamotrigine levels, so seizures may return. Levels rebound in the pill-free week.
  advice: Speak to your prescriber before starting or stopping the contraceptive.
  sources: [lamotrigine]

- between: [lamotrigine, valproate]
  and: [OESTROGENS, atazanavir, lopinavir, rifampin, ritonavir]
  severity: moderate
  note: The seizure medicine is cleared faster, and may work less well.
  advice: Ask your prescriber whether the dose needs to change.
  sources: [lamotrigine, valproate]

- between: [carbamazepine]
  and: [CYP3A4_INHIBITORS, cimetidine, ciprofloxacin, danazol, fluoxetine, fluvoxamine, isoniazid]
  severity: major
  note: Carbamazepine builds up, causing double vision, unsteadiness and vomiting, while the other medicine may work less well.
  advice: Ask your prescriber about an alternative or a blood level.
  sources: [carbamazepine]

- between: [PHENYTOINS]
  and: [CYP2C9_INHIBITORS, CYP2C19_INHIBITORS, chloramphenicol, disulfiram, isoniazid, trimethoprim]
  except: [esomeprazole, omeprazole]
  severity: major
  note: Phenytoin builds up, causing unsteadiness, slurred speech and confusion.
  advice: Ask your prescriber for a blood level, and report those signs the same day.
  sources: [phenytoin]

- between: [PHENYTOINS]
  and:
    - ciprofloxacin
    - esomeprazole
    - fluvastatin
    - folic acid
    - methotrexate
    - methylphenidate
    - metronidazole
    - omeprazole
    - tinidazole
  severity: moderate
  note: Phenytoin levels can move up or down.
  advice: Ask whether you need a blood level, and report seizures or unsteadiness.
  sources: [phenytoin]

- between: [PHENYTOINS, carbamazepine, phenobarbital, primidone, valproate]
  and:
    - PHENYTOINS
    - carbamazepine
    - eslicarbazepine
    - ethosuximide
    - felbamate
    - lamotrigine
    - oxcarbazepine
    - perampanel
    - tiagabine
    - topiramate
    - zonisamide
    - brivaracetam
    - cenobamate
    - rufinamide
  severity: moderate
  note: These seizure medicines change each other's levels.
  advice: They are often paired with blood tests. Report more seizures, double vision or unsteadiness.
  sources: [carbamazepine, phenytoin, lamotrigine]

- between: [st. john's wort extract]
  and: [PHENYTOINS, carbamazepine, phenobarbital, primidone]
  severity: major
  note: St John's wort can lower the seizure medicine's level, so seizures may return.
  advice: Speak to your prescriber before starting or stopping it.
  sources: [phenytoin]

- between: [bupropion]
  and:
    - TRICYCLICS
    - THEOPHYLLINES
    - OLDER_ANTIPSYCHOTICS
    - APPETITE_SUPPRESSANTS
    - clozapine
    - meperidine
    - tapentadol
    - tramadol
  severity: major
  note: Both make seizures likelier.
  advice: Check with your prescriber before taking both, above all if you have ever had a seizure.
  sources: [bupropion]

- between: [bupropion]
  and: [duloxetine, fluoxetine, fluvoxamine, paroxetine, venlafaxine]
  severity: major
  note: Bupropion slows the removal of the other antidepressant, and seizures and serotonin poisoning become likelier.
  advice: Prescribers do pair these on purpose, so check that yours knows of both. Keep to the prescribed doses.
  sources: [bupropion]

- between: [bupropion]
  and:
    - SEROTONIN_REUPTAKE_INHIBITORS
    - NEWER_ANTIPSYCHOTICS
    - CORTICOSTEROIDS
    - QUINOLONES
    - STIMULANTS
    - OPIOIDS
    - LITHIUM
    - CHOLINESTERASE_INHIBITORS
    - chloroquine
    - cyclobenzaprine
    - hydroxychloroquine
    - mefloquine
    - mirtazapine
    - promethazine
    - trazodone
  severity: moderate
  note: The small risk of a seizure with bupropion is somewhat higher.
  advice: Keep to the prescribed doses, and tell your prescriber if you have ever had a seizure.
  sources: [bupropion]

- between: [bupropion]
  and: [amantadine, clopidogrel, levodopa, ticlopidine]
  severity: moderate
  note: Restlessness, shaking and sleeplessness are likelier.
  advice: Tell your prescriber if these appear.
  sources: [bupropion]

- between: [chloroquine, hydroxychloroquine, mefloquine, orlistat]
  and: [PHENYTOINS, carbamazepine, lamotrigine, levetiracetam, phenobarbital, valproate]
  severity: moderate
  note: Seizure control can slip.
  advice: Tell the prescriber that you take a seizure medicine before you start.
  sources: [mefloquine, hydroxychloroquine]

- between: [QUINOLONES]
  and: [NSAIDS]
  severity: moderate
  note: Rarely, the pair causes agitation or a seizure.
  advice: Ask for another painkiller if you have ever had a seizure.
  sources: [ciprofloxacin]

- between: [metoclopramide, VMAT2_INHIBITORS]
  and: [ANTIPSYCHOTICS, promethazine, VMAT2_INHIBITORS]
  severity: major
  note: Both act against dopamine, which can cause spasms, lasting involuntary movements, or fever with rigid muscles.
  advice: Ask your prescriber before taking both, and get urgent care for those signs.
  sources: [metoclopramide, tetrabenazine, deutetrabenazine]

- between: [metoclopramide]
  and: [SEROTONIN_REUPTAKE_INHIBITORS]
  severity: moderate
  note: Restlessness, muscle spasms or too much serotonin are likelier.
  advice: Get advice promptly for spasms, agitation or fever.
  sources: [metoclopramide]

- between: [DOPAMINE_AGONISTS, levodopa]
  and: [OLDER_ANTIPSYCHOTICS, amisulpride, metoclopramide, promethazine, VMAT2_INHIBITORS]
  severity: major
  note: One boosts dopamine and the other blocks it, so each undoes the other. Parkinson's symptoms can worsen sharply.
  advice: Ask your prescriber for an alternative before taking both.
  sources: [metoclopramide, ropinirole, cabergoline]

- between: [DOPAMINE_AGONISTS, levodopa]
  and: [NEWER_ANTIPSYCHOTICS]
  severity: moderate
  note: They pull dopamine in opposite directions, so either may work less well.
  advice: Tell your prescriber if movement or mood gets worse.
  sources: [levodopa, risperidone]

- between: [CHOLINESTERASE_INHIBITORS]
  and: [ANTICHOLINERGICS]
  severity: moderate
  note: They have opposite actions, so memory or muscle strength can worsen.
  advice: Ask a pharmacist about an alternative with less anticholinergic effect.
  sources: [donepezil]

- between: [memantine]
  and: [CARBONIC_ANHYDRASE_INHIBITORS, amantadine, dextromethorphan, ketamine]
  severity: moderate
  note: Dizziness, confusion or hallucinations are likelier.
  advice: Ask a pharmacist before taking both.
  sources: [memantine]

- between: [topiramate, zonisamide]
  and: [ANTICHOLINERGICS]
  severity: moderate
  note: You may sweat less and overheat, and feel drowsier. Children are most at risk.
  advice: Keep cool and drink enough in hot weather.
  sources: [topiramate]

- between: [NEUROMUSCULAR_BLOCKERS, botulinum toxin type a]
  and: [AMINOGLYCOSIDES, clindamycin, colistin, magnesium sulfate, polymyxin b]
  severity: major
  note: Muscle paralysis can be deeper and last longer, affecting breathing.
  advice: Tell the anaesthetist or the person injecting you about both.
  sources: [rocuronium]

- between: [pimozide]
  and: [STIMULANTS]
  severity: major
  note: Stimulants can cause the tics that pimozide treats, and both strain the heart.
  advice: Speak to your prescriber before taking both.
  sources: [pimozide]

- between: [carbamazepine, valproate]
  and: [acetazolamide, erythromycin, isoniazid, metronidazole]
  severity: moderate
  note: The seizure medicine may build up.
  advice: Report drowsiness, double vision or unsteadiness, which call for a blood level.
  sources: [carbamazepine, NDF-RT]

- between: [metoclopramide, domperidone]
  and: [BLADDER_ANTIMUSCARINICS, OTHER_ANTIMUSCARINICS]
  severity: moderate
  note: One speeds the stomach and the other slows it, so each works less well.
  advice: Ask a pharmacist whether you need both.
  sources: [metoclopramide]

- between: [risperidone]
  and: [methylphenidate, dexmethylphenidate]
  severity: moderate
  note: Muscle spasms or restless movements can appear when either dose changes.
  advice: Report these to your prescriber promptly.
  sources: [methylphenidate]

- between: [amantadine]
  and: [triamterene, trimethoprim, quinine, quinidine]
  severity: moderate
  note: The kidneys may clear less amantadine, which can cause confusion.
  advice: Report muddled thinking, jerks or hallucinations.
  sources: [amantadine, INFERRED]

- between: [cannabidiol]
  and: [valproate]
  severity: major
  note: Liver injury is much likelier with both.
  advice: They are sometimes paired with regular liver tests. Report nausea, dark urine or yellow skin promptly.
  sources: [cannabidiol]

- between: [cannabidiol, cenobamate]
  and: [clobazam, phenobarbital]
  severity: moderate
  note: The sedating seizure medicine can build up, causing sleepiness and unsteadiness.
  advice: Tell your specialist, who may lower its dose.
  sources: [cannabidiol, cenobamate]

- between: [leucovorin]
  and: [PHENYTOINS, phenobarbital, primidone]
  severity: moderate
  note: High doses of folate can weaken the seizure medicine.
  advice: Tell your specialist if seizures become more frequent.
  sources: [leucovorin]

- between: [ketamine]
  and: [THEOPHYLLINES]
  severity: major
  note: Together they can bring on a seizure.
  advice: Tell the anaesthetist about your breathing medicine.
  sources: [ketamine]

- between: [NEUROMUSCULAR_BLOCKERS]
  and: [CHOLINESTERASE_INHIBITORS, LITHIUM, PHENYTOINS, carbamazepine, procainamide, quinidine]
  severity: moderate
  note: The paralysis used for an operation may last a longer or shorter time than expected.
  advice: Give the anaesthetist your full list of medicines.
  sources: [rocuronium, succinylcholine]

- between: [carboplatin, cisplatin]
  and: [PHENYTOINS, carbamazepine, valproate]
  severity: moderate
  note: Chemotherapy can lower the level of the seizure medicine.
  advice: Ask for a blood level during and after each course.
  sources: [cisplatin, phenytoin]

- between: [VMAT2_INHIBITORS]
  and: [reserpine]
  severity: major
  note: Both empty the nerves of their messengers, which can cause deep depression and stiffness.
  advice: Speak to your specialist first, as weeks must pass between them.
  sources: [deutetrabenazine]

- between: [cenobamate]
  and: [lamotrigine]
  severity: moderate
  note: Lamotrigine levels fall, and seizures may break through.
  advice: Ask your specialist whether its dose should rise.
  sources: [cenobamate]
