PENICILLINS:
  - amoxicillin
  - penicillin v
  - floxacillin
  - ampicillin
  - dicloxacillin
  - nafcillin
  - oxacillin
  - penicillin g
  - piperacillin

CEPHALOSPORINS:
  - cephalexin
  - ceftriaxone
  - cefuroxime
  - cefaclor
  - cefadroxil
  - cefazolin
  - cefdinir
  - cefepime
  - cefixime
  - cefotaxime
  - cefotetan
  - cefoxitin
  - cefpodoxime
  - cefprozil
  - ceftazidime

CARBAPENEMS: [meropenem, ertapenem, imipenem]

MACROLIDES: [azithromycin, clarithromycin, erythromycin, telithromycin]

QUINOLONES: [ciprofloxacin, levofloxacin, moxifloxacin, delafloxacin, gatifloxacin, norfloxacin, ofloxacin]

TETRACYCLINES: [doxycycline, minocycline, tetracycline, demeclocycline, omadacycline, sarecycline]

AMINOGLYCOSIDES: [gentamicin, neomycin, tobramycin, amikacin, plazomicin, streptomycin]

RIFAMYCINS: [rifampin, rifabutin, rifapentine]

AZOLE_ANTIFUNGALS: [fluconazole, itraconazole, ketoconazole, isavuconazonium, posaconazole, voriconazole]

HIV_PROTEASE_INHIBITORS:
  - amprenavir
  - atazanavir
  - darunavir
  - fosamprenavir
  - indinavir
  - lopinavir
  - nelfinavir
  - ritonavir
  - saquinavir
  - tipranavir

HIV_INTEGRASE_INHIBITORS: [dolutegravir, raltegravir, bictegravir, cabotegravir, elvitegravir]

HIV_NON_NUCLEOSIDES: [efavirenz, etravirine, nevirapine, rilpivirine, doravirine]

HEPATITIS_C_ANTIVIRALS:
  - sofosbuvir
  - velpatasvir
  - elbasvir
  - glecaprevir
  - grazoprevir
  - ledipasvir
  - pibrentasvir
  - voxilaprevir
