CYP3A4_TARGETED_CANCER_MEDICINES:
  - abemaciclib
  - acalabrutinib
  - axitinib
  - bosutinib
  - brigatinib
  - cabozantinib
  - ceritinib
  - cobimetinib
  - crizotinib
  - dasatinib
  - encorafenib
  - entrectinib
  - erlotinib
  - ibrutinib
  - lapatinib
  - larotrectinib
  - lorlatinib
  - neratinib
  - nilotinib
  - olaparib
  - palbociclib
  - pazopanib
  - ponatinib
  - regorafenib
  - ribociclib
  - ruxolitinib
  - sunitinib
  - venetoclax
  - zanubrutinib

CYP3A4_CHEMOTHERAPY:
  - VINCA_ALKALOIDS
  - cabazitaxel
  - docetaxel
  - doxorubicin
  - etoposide
  - irinotecan
  - paclitaxel
  - trabectedin

CYP3A4_OPIOIDS:
  - fentanyl
  - oxycodone
  - hydrocodone
  - methadone
  - alfentanil
  - benzhydrocodone
  - buprenorphine
  - codeine
  - meperidine
  - sufentanil
  - tramadol

CYP3A4_ANTIPSYCHOTICS: [quetiapine, lurasidone, cariprazine, lumateperone]

CYP3A4_STEROIDS:
  - budesonide
  - fluticasone
  - budesonide (nasal)
  - fluticasone (nasal)
  - betamethasone
  - ciclesonide
  - dexamethasone
  - methylprednisolone
  - mometasone
  - triamcinolone
