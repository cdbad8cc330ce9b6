name: Mesalamine
ingredients: [mesalamine]
route: oral
class: Bowel anti-inflammatory
category: stomach
otherNames: [mesalazine, 5-ASA, 5-aminosalicylic acid]
brands: [Lialda, Asacol, Pentasa, Apriso, Octasa, Delzicol, Salofalk, Mezavant, Canasa, Rowasa, Mesacol]
setId: ba1e3bd4-fbe0-46a5-961e-167ccb09672c
uses: Calms flares of ulcerative colitis and helps keep them from returning.
dosage: With once-daily 1.2 g tablets such as Lialda or Mezavant, adults take 2.4 to 4.8 g for a flare and 2.4 g to stay well. Swallow them whole with food and drink plenty. Brands release it differently and have their own doses. So do suppositories and enemas.
doseFacts:
  - { label: 'Lialda, for a flare', value: 2.4–4.8 g a day }
  - { label: 'Lialda, to stay well', value: 2.4 g a day }
interactions: Anti-inflammatory painkillers add to the risk of kidney damage. With azathioprine or mercaptopurine, blood counts can fall.
warnings: Kidney function should be tested from time to time. Get prompt advice for suddenly worse cramps and bloody diarrhoea, chest pain, a rash or unexplained bruising. Avoid it if you are allergic to aspirin.
pregnancy: Studies show no reliable link with birth defects, whereas active colitis does carry risks.
breastfeeding: Small amounts enter milk. Tell a doctor if your baby develops diarrhoea.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease, liver_disease]
