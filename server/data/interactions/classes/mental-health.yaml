SSRIS: [sertraline, fluoxetine, citalopram, escitalopram, fluvoxamine, paroxetine, vilazodone, vortioxetine]

SNRIS: [venlafaxine, duloxetine, desvenlafaxine, levomilnacipran, milnacipran]

SEROTONIN_REUPTAKE_INHIBITORS: [SSRIS, SNRIS]

TRICYCLICS:
  - amitriptyline
  - nortriptyline
  - imipramine
  - amoxapine
  - clomipramine
  - desipramine
  - doxepin
  - maprotiline
  - protriptyline
  - trimipramine

NONSELECTIVE_MAO_INHIBITORS: [isocarboxazid, phenelzine, tranylcypromine, linezolid, methylene blue, procarbazine]

MAO_INHIBITORS: [NONSELECTIVE_MAO_INHIBITORS, moclobemide, rasagiline, safinamide, selegiline]

PHENOTHIAZINES: [chlorpromazine, prochlorperazine, fluphenazine, perphenazine, thioridazine, trifluoperazine]

OLDER_ANTIPSYCHOTICS: [PHENOTHIAZINES, droperidol, haloperidol, loxapine, molindone, pimozide, thiothixene]

NEWER_ANTIPSYCHOTICS:
  - amisulpride
  - aripiprazole
  - asenapine
  - brexpiprazole
  - cariprazine
  - clozapine
  - iloperidone
  - lumateperone
  - lurasidone
  - olanzapine
  - paliperidone
  - quetiapine
  - risperidone
  - ziprasidone

ANTIPSYCHOTICS: [OLDER_ANTIPSYCHOTICS, NEWER_ANTIPSYCHOTICS]

LITHIUM: [lithium carbonate, lithium, lithium citrate]

BENZODIAZEPINES:
  - diazepam
  - lorazepam
  - alprazolam
  - chlordiazepoxide
  - clobazam
  - clonazepam
  - clorazepate
  - estazolam
  - flurazepam
  - midazolam
  - oxazepam
  - quazepam
  - temazepam
  - triazolam

SLEEPING_TABLETS: [zolpidem, eszopiclone, zaleplon, zopiclone, daridorexant, lemborexant, suvorexant]

BARBITURATES: [phenobarbital, butalbital, primidone, pentobarbital, secobarbital]

AMPHETAMINES: [amphetamine, dextroamphetamine, lisdexamfetamine, methamphetamine]

APPETITE_SUPPRESSANTS: [phentermine, benzphetamine, diethylpropion, phendimetrazine]

STIMULANTS:
  - AMPHETAMINES
  - APPETITE_SUPPRESSANTS
  - methylphenidate
  - dexmethylphenidate
  - serdexmethylphenidate
  - solriamfetol
