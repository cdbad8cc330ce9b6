- between: [warfarin]
  and: [CYP2C9_INHIBITORS, AZOLE_ANTIFUNGALS, metronidazole, tinidazole, MACROLIDES, QUINOLONES, chloramphenicol]
  severity: major
  note: Warfarin's effect can rise steeply and cause serious bleeding.
  advice: Tell your warfarin clinic before you start. You will need an INR test within days, and maybe a lower dose.
  sources: [warfarin, FDA]

- between: [warfarin]
  and: [miconazole (topical), miconazole (vaginal), econazole (topical)]
  severity: major
  note: Even as a cream or pessary, enough is absorbed to strengthen warfarin and cause bleeding.
  advice: Ask a pharmacist for another antifungal, or arrange an INR test.
  sources: [miconazole, econazole]

- between: [warfarin]
  and:
    - FIBRATES
    - tamoxifen
    - danazol
    - testosterone
    - methyltestosterone
    - oxandrolone
    - cimetidine
    - disulfiram
    - fluvoxamine
    - imatinib
    - erlotinib
    - leflunomide
    - propafenone
    - quinidine
    - quinine
    - zafirlukast
    - bicalutamide
    - gefitinib
    - sorafenib
  severity: major
  note: Warfarin's effect can grow over days to weeks, and cause serious bleeding.
  advice: Tell your warfarin clinic whenever this medicine starts, changes or ends.
  sources: [warfarin, fenofibrate, tamoxifen, bicalutamide]

- between: [warfarin]
  and: [CYP3A4_INDUCERS, BARBITURATES, dicloxacillin, floxacillin, griseofulvin, nevirapine]
  severity: major
  note: Warfarin may be cleared too fast to prevent clots. Its effect rebounds when the other medicine ends.
  advice: Arrange extra INR tests when this starts and when it stops.
  sources: [warfarin, dicloxacillin]

- between: [warfarin]
  and: [vitamin k1, vitamin k, vitamin k2]
  severity: major
  note: Vitamin K undoes warfarin, which can let clots form.
  advice: Take it only if your warfarin clinic advises it.
  sources: [warfarin]

- between: [warfarin]
  and: [ANTITHYROID_MEDICINES]
  severity: major
  note: The dose of warfarin that you need shifts as the thyroid settles, risking clots or bleeding.
  advice: Arrange extra INR tests until your thyroid results are steady.
  sources: [methimazole, NDF-RT]

- between: [warfarin]
  and: [PENICILLINS, CEPHALOSPORINS, TETRACYCLINES, clindamycin, isoniazid, neomycin, tigecycline, trimethoprim]
  severity: moderate
  note: Antibiotics, and the infection itself, can push the INR up.
  advice: Tell your warfarin clinic, who may test you during the course.
  sources: [warfarin, amoxicillin]

- between: [warfarin]
  and: [acetaminophen]
  severity: moderate
  note: Taken daily for more than a few days, acetaminophen can raise the INR.
  advice: It is still the usual painkiller with warfarin. Tell your clinic if you need it regularly.
  sources: [acetaminophen]

- between: [warfarin]
  and:
    - CORTICOSTEROIDS
    - THYROID_HORMONES
    - HIV_PROTEASE_INHIBITORS
    - HEPATITIS_C_ANTIVIRALS
    - PROTON_PUMP_INHIBITORS
    - SULFONYLUREAS
    - TRICYCLICS
    - allopurinol
    - cobicistat
    - dronedarone
    - ezetimibe
    - fluvastatin
    - lomitapide
    - lovastatin
    - methotrexate
    - methylphenidate
    - metronidazole (vaginal)
    - orlistat
    - quetiapine
    - ranitidine
    - rosuvastatin
    - simvastatin
    - sulfasalazine
    - tramadol
    - zileuton
  severity: moderate
  note: The INR can drift, usually upwards, when this medicine starts or its dose changes.
  advice: Tell your warfarin clinic about any change, and report unusual bruising.
  sources: [warfarin, levothyroxine, rosuvastatin, tramadol]

- between: [warfarin]
  and: [THIOPURINES, OESTROGENS, WEAK_3A4_INDUCERS, aprepitant, raloxifene, sucralfate, letermovir, teriflunomide]
  severity: moderate
  note: Warfarin may protect you less well against clots.
  advice: Tell your warfarin clinic, who may check your INR sooner.
  sources: [warfarin, azathioprine]

- between: [warfarin]
  and: [bismuth subsalicylate]
  severity: major
  note: This stomach remedy is a salicylate, like aspirin, and can cause bleeding with warfarin.
  advice: Ask a pharmacist for another remedy.
  sources: [bismuth subsalicylate, NDF-RT]

- between: [warfarin]
  and:
    - MARROW_SUPPRESSANTS
    - cyclosporine
    - mirtazapine
    - ropinirole
    - terbinafine
    - torsemide
    - cannabidiol
    - exenatide
    - ivacaftor
    - rifaximin
  severity: moderate
  note: Changes in the INR have been reported with this medicine.
  advice: Tell your warfarin clinic when it starts or stops.
  sources: [warfarin, torsemide, NDF-RT]

- between: [warfarin]
  and: [proguanil, entacapone, megestrol, venetoclax]
  severity: moderate
  note: This medicine can raise the INR.
  advice: Ask for an extra INR test when it starts or ends.
  sources: [proguanil, entacapone, venetoclax, INFERRED]
