- between: [CONTRACEPTIVE_HORMONES, ulipristal]
  and: [CYP3A4_INDUCERS, WEAK_3A4_INDUCERS, aprepitant, felbamate, griseofulvin, topiramate]
  except: [etravirine]
  severity: major
  note: The hormones are cleared faster, so contraception, including the emergency pill, can fail.
  advice: Use condoms meanwhile and for four weeks after. Ask about a coil or the injection, which are not affected.
  sources: [ethinyl estradiol, ulipristal]

- between: [ethinyl estradiol]
  and: [HIV_PROTEASE_INHIBITORS, cobicistat]
  severity: major
  note: Hormone levels change, so contraception can fail or cause more side effects.
  advice: Use condoms as well, and ask your prescriber which method suits your treatment.
  sources: [ritonavir, ethinyl estradiol]

- between: [estradiol, 'estrogens, conjugated (usp)', medroxyprogesterone, progesterone]
  and: [CYP3A4_INDUCERS]
  severity: moderate
  note: Hormone tablets and patches may work less well.
  advice: Tell your prescriber if symptoms or bleeding return.
  sources: [estradiol]

- between: [HIV_PROTEASE_INHIBITORS, cobicistat, nirmatrelvir]
  and: [STRONG_3A4_INDUCERS, bosentan, rifabutin]
  severity: major
  note: The antiviral can fall too low to work, letting the virus become resistant, while the other medicine may build up.
  advice: Speak to your specialist before taking both.
  sources: [ritonavir, atazanavir, ONC]

- between:
    - HIV_NON_NUCLEOSIDES
    - HIV_INTEGRASE_INHIBITORS
    - HEPATITIS_C_ANTIVIRALS
    - fostemsavir
    - lenacapavir
    - maraviroc
    - tenofovir alafenamide
    - letermovir
  and: [STRONG_3A4_INDUCERS]
  severity: major
  note: The antiviral is cleared too fast, so treatment can fail and the virus become resistant.
  advice: Speak to your specialist first, as it needs a higher dose or an alternative.
  sources: [rilpivirine, dolutegravir, sofosbuvir]

- between: [rilpivirine, doravirine, HEPATITIS_C_ANTIVIRALS, cabotegravir, cobicistat, tenofovir alafenamide]
  and: [oxcarbazepine, eslicarbazepine, rifabutin]
  severity: major
  note: The antiviral can fall too low to work.
  advice: Speak to your specialist before taking both.
  sources: [rilpivirine, sofosbuvir]

- between: [CALCINEURIN_INHIBITORS, MTOR_INHIBITORS]
  and: [CYP3A4_INDUCERS]
  severity: major
  note: The immune medicine is cleared too fast, and a transplant can be rejected.
  advice: Speak to your specialist before starting or stopping either.
  sources: [tacrolimus, cyclosporine]

- between:
    - CYP3A4_TARGETED_CANCER_MEDICINES
    - CYP3A4_CHEMOTHERAPY
    - abiraterone
    - exemestane
    - gefitinib
    - imatinib
    - sorafenib
    - tamoxifen
    - toremifene
    - vandetanib
    - enzalutamide
    - darolutamide
    - osimertinib
  and: [STRONG_3A4_INDUCERS, rifabutin]
  severity: major
  note: The cancer medicine is cleared too fast, and may not work.
  advice: Speak to your cancer team before taking both.
  sources: [dasatinib, irinotecan, tamoxifen]

- between: [isavuconazonium, itraconazole, ketoconazole, posaconazole, voriconazole]
  and: [STRONG_3A4_INDUCERS, efavirenz, nevirapine, rifabutin]
  severity: major
  note: The antifungal can fall too low to work, while the other medicine may build up.
  advice: Ask your prescriber for an alternative before taking both.
  sources: [voriconazole, itraconazole]

- between: [artemether, lumefantrine, atovaquone, bedaquiline, mefloquine, praziquantel, quinine, clarithromycin]
  and: [STRONG_3A4_INDUCERS, efavirenz, rifabutin]
  severity: major
  note: The infection medicine is cleared too fast, and treatment can fail.
  advice: Tell your prescriber about both before starting treatment.
  sources: [praziquantel, bedaquiline, clarithromycin]

- between: [CYP3A4_ANTIPSYCHOTICS, clozapine, nefazodone, pimavanserin]
  and: [STRONG_3A4_INDUCERS]
  severity: major
  note: Most of the mental health medicine is cleared before it can work, risking a relapse.
  advice: Speak to your prescriber before starting or stopping either.
  sources: [quetiapine, lurasidone, clozapine]

- between:
    - amiodarone
    - disopyramide
    - dronedarone
    - ivabradine
    - quinidine
    - ranolazine
    - felodipine
    - nifedipine
    - nimodipine
    - nisoldipine
    - RATE_SLOWING_CALCIUM_BLOCKERS
    - macitentan
  and: [STRONG_3A4_INDUCERS, rifabutin]
  severity: major
  note: Most of the heart medicine is cleared before it can work.
  advice: Ask your prescriber for an alternative before taking both.
  sources: [ranolazine, dronedarone, nifedipine]

- between: [CYP3A4_OPIOIDS]
  and: [STRONG_3A4_INDUCERS]
  severity: major
  note: The opioid wears off, causing pain or withdrawal. When the other medicine stops, the same dose can become an overdose.
  advice: Speak to your prescriber before starting or stopping either. Do not raise the dose yourself.
  sources: [oxycodone, methadone]

- between:
    - aprepitant
    - apremilast
    - flibanserin
    - ivacaftor
    - mifepristone
    - naloxegol
    - rimegepant
    - roflumilast
    - tofacitinib
    - tolvaptan
    - ubrogepant
    - upadacitinib
    - deferasirox
    - deflazacort
    - valbenazine
    - nintedanib
  and: [STRONG_3A4_INDUCERS]
  severity: major
  note: One medicine makes the liver clear the other so fast that it is unlikely to work.
  advice: Ask your prescriber for an alternative.
  sources: [tolvaptan, ubrogepant, tofacitinib]

- between:
    - CYP3A4_OPIOIDS
    - CYP3A4_ANTIPSYCHOTICS
    - CYP3A4_TARGETED_CANCER_MEDICINES
    - CALCINEURIN_INHIBITORS
    - DIHYDROPYRIDINES
    - HIV_PROTEASE_INHIBITORS
    - apixaban
    - rivaroxaban
    - bedaquiline
    - rimegepant
    - ubrogepant
  and: [MODERATE_3A4_INDUCERS, WEAK_3A4_INDUCERS]
  severity: moderate
  note: One medicine speeds the removal of the other, which may then work less well.
  advice: Tell your prescriber when either starts or stops.
  sources: [FDA, efavirenz, modafinil]

- between:
    - CORTICOSTEROIDS
    - THYROID_HORMONES
    - VITAMIN_D
    - DIHYDROPYRIDINES
    - PDE5_INHIBITORS
    - atorvastatin
    - lovastatin
    - simvastatin
    - albendazole
    - canagliflozin
    - doxycycline
    - eplerenone
    - fludrocortisone
    - linagliptin
    - mebendazole
    - mexiletine
    - ondansetron
    - propafenone
    - caspofungin
  and: [STRONG_3A4_INDUCERS]
  severity: moderate
  note: One medicine makes the liver clear the other faster, so its usual dose may not be enough.
  advice: Ask your prescriber whether a dose needs to change when either starts or stops.
  sources: [rifampin, carbamazepine, phenytoin]

- between:
    - TRICYCLICS
    - SLEEPING_TABLETS
    - alprazolam
    - clonazepam
    - diazepam
    - estazolam
    - midazolam
    - triazolam
    - aripiprazole
    - brexpiprazole
    - bupropion
    - buspirone
    - citalopram
    - donepezil
    - escitalopram
    - guanfacine
    - haloperidol
    - mirtazapine
    - olanzapine
    - paliperidone
    - paroxetine
    - ramelteon
    - risperidone
    - sertraline
    - trazodone
    - vilazodone
    - vortioxetine
    - ziprasidone
  and: [STRONG_3A4_INDUCERS]
  severity: moderate
  note: The medicine for mood, sleep or thinking is cleared faster, and may work less well.
  advice: Tell your prescriber if symptoms return, and before the other medicine stops.
  sources: [carbamazepine, aripiprazole, rifampin]

- between: [rifampin, rifapentine]
  and:
    - INSULIN_RELEASERS
    - GLITAZONES
    - bisoprolol
    - carvedilol
    - metoprolol
    - propranolol
    - celecoxib
    - chloramphenicol
    - dapsone
    - enalapril
    - fluconazole
    - losartan
    - morphine
    - terbinafine
    - zidovudine
    - PHENYTOINS
    - valproate
    - brivaracetam
    - cannabidiol
    - pirfenidone
    - selexipag
  severity: moderate
  note: The tuberculosis medicine speeds the removal of the other, which may then work less well.
  advice: Ask your prescriber whether the dose needs to change during the course.
  sources: [rifampin]

- between: [rifampin, st. john's wort extract]
  and: [omeprazole, dexlansoprazole, esomeprazole, lansoprazole, digoxin, MYCOPHENOLATES]
  severity: major
  note: Levels of the other medicine can fall too low for it to work.
  advice: Ask your prescriber or pharmacist for an alternative.
  sources: [omeprazole, rifampin]

- between: [rimegepant, lurasidone, cariprazine, lumateperone, bosutinib, ranolazine]
  and: [MODERATE_3A4_INDUCERS]
  severity: major
  note: One medicine speeds the removal of the other enough that it may stop working.
  advice: Ask your prescriber about an alternative before taking both.
  sources: [rimegepant, cariprazine, NDF-RT]

- between: [efavirenz, nevirapine, ritonavir]
  and: [ERGOTS, bupropion, estradiol, midazolam, sertraline, triazolam]
  severity: moderate
  note: The HIV medicine changes the level of the other, which may then work less well.
  advice: Tell your prescriber about both, as a dose may need to change.
  sources: [efavirenz, NDF-RT]

- between: [rifabutin]
  and: [efavirenz, etravirine, nevirapine]
  severity: moderate
  note: Each can change the level of the other.
  advice: Your HIV team should choose the doses for this pair.
  sources: [etravirine]

- between: [rifampin]
  and: [carbamazepine, phenobarbital, primidone]
  severity: moderate
  note: The seizure medicine is cleared faster, so seizures may return.
  advice: Ask your prescriber for a blood level when rifampin starts and stops.
  sources: [carbamazepine]

- between:
    - lemborexant
    - venetoclax
    - flibanserin
    - abemaciclib
    - letermovir
    - olaparib
    - pimavanserin
    - zanubrutinib
    - deflazacort
  and: [CYP3A4_INDUCERS]
  severity: major
  note: The liver clears one of these so fast that it may do nothing, and its label says to avoid the pair.
  advice: Ask your prescriber about an alternative before taking both.
  sources: [lemborexant, venetoclax, flibanserin]

- between: [deferasirox]
  and: [ritonavir]
  severity: major
  note: Deferasirox may be cleared too fast to remove enough iron.
  advice: Ask your specialist about an alternative, or a higher dose with iron tests.
  sources: [deferasirox]
