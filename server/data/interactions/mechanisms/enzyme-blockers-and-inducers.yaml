# From the FDA table of enzyme and transporter interactions, with additions from the medicines' own labels.
BOOSTERS: [ritonavir, cobicistat]

STRONG_3A4_INHIBITORS:
  - HIV_PROTEASE_INHIBITORS
  - cobicistat
  - clarithromycin
  - telithromycin
  - itraconazole
  - ketoconazole
  - posaconazole
  - voriconazole
  - nefazodone
  - adagrasib
  - ceritinib
  - idelalisib
  - lonafarnib
  - mifepristone
  - ribociclib
  - tucatinib

MODERATE_3A4_INHIBITORS:
  - diltiazem
  - verapamil
  - erythromycin
  - fluconazole
  - aprepitant
  - conivaptan
  - crizotinib
  - dronedarone
  - imatinib
  - isavuconazonium
  - lenacapavir
  - letermovir
  - miconazole
  - netupitant
  - nilotinib

CYP3A4_INHIBITORS: [STRONG_3A4_INHIBITORS, MODERATE_3A4_INHIBITORS]

# The FDA table rates phenobarbital and primidone moderate, but most labels list them with the strong inducers.
STRONG_3A4_INDUCERS:
  - rifampin
  - rifapentine
  - carbamazepine
  - PHENYTOINS
  - phenobarbital
  - primidone
  - st. john's wort extract
  - apalutamide
  - enzalutamide
  - ivosidenib
  - lumacaftor
  - mitotane

MODERATE_3A4_INDUCERS:
  - rifabutin
  - efavirenz
  - etravirine
  - bosentan
  - cenobamate
  - dabrafenib
  - lorlatinib
  - nafcillin
  - pexidartinib
  - sotorasib

CYP3A4_INDUCERS: [STRONG_3A4_INDUCERS, MODERATE_3A4_INDUCERS]

WEAK_3A4_INDUCERS:
  - armodafinil
  - butalbital
  - eslicarbazepine
  - modafinil
  - nevirapine
  - oxcarbazepine
  - pentobarbital
  - rufinamide

STRONG_2D6_INHIBITORS: [bupropion, fluoxetine, paroxetine, quinidine, terbinafine]

CYP2D6_INHIBITORS: [STRONG_2D6_INHIBITORS, abiraterone, cinacalcet, dronedarone, duloxetine, mirabegron, rolapitant]

CYP2C9_INHIBITORS: [amiodarone, fluconazole, miconazole, sulfamethoxazole, voriconazole, FLUOROPYRIMIDINES]

CYP2C19_INHIBITORS:
  - fluconazole
  - fluoxetine
  - fluvoxamine
  - ticlopidine
  - cenobamate
  - cimetidine
  - esomeprazole
  - felbamate
  - omeprazole
  - voriconazole

STRONG_1A2_INHIBITORS: [fluvoxamine, ciprofloxacin, viloxazine]

CYP1A2_INHIBITORS:
  - STRONG_1A2_INHIBITORS
  - capmatinib
  - cimetidine
  - methoxsalen
  - mexiletine
  - ticlopidine
  - vemurafenib
  - zileuton

PGP_INHIBITORS:
  - amiodarone
  - clarithromycin
  - cobicistat
  - cyclosporine
  - dronedarone
  - erythromycin
  - itraconazole
  - ketoconazole
  - lapatinib
  - lopinavir
  - posaconazole
  - propafenone
  - quinidine
  - ranolazine
  - ritonavir
  - saquinavir
  - tucatinib
  - verapamil
