name: Azithromycin
ingredients: [azithromycin]
route: oral
class: Macrolide antibiotic
category: infections
otherNames: [azithro]
brands: [Zithromax, Z-Pak, Zmax, Azithral, Azee, Azitrocin, Zitromax]
setId: 003307c5-3f73-4a5d-a704-bfdea3c656e8
uses: Treats bacterial infections of the chest, sinuses, ears, throat and skin, and some sexually transmitted ones.
dosage: Adults commonly take 500 mg on day 1 and 250 mg on days 2 to 5, or 500 mg daily for 3 days. Some genital infections take a single 1 g dose. Children from 6 months are dosed by weight.
doseFacts:
  - { label: 'Adult, day 1', value: 500 mg }
  - { label: Days 2 to 5, value: 250 mg }
interactions: Warfarin may thin the blood more than usual. Amiodarone, sotalol and other QT-lengthening medicines add to the risk of an abnormal heart rhythm.
warnings: Do not take it if you are allergic to erythromycin or a related antibiotic, or it has harmed your liver before. Get urgent care for fainting, palpitations, yellow skin, swelling or a severe rash. Report diarrhoea that is watery or bloody. It can worsen myasthenia gravis. A newborn who vomits or frets with feeds after it needs a doctor.
pregnancy: Decades of use have shown no link to birth defects or miscarriage.
breastfeeding: It enters milk; effects in babies have been mild, such as loose stools, vomiting or rash.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease, liver_disease]
