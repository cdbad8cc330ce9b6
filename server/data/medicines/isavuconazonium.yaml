name: Isavuconazonium
ingredients: [isavuconazonium]
route: oral
class: Azole antifungal
category: infections
otherNames: [isavuconazole]
brands: [Cresemba]
setId: 8f7f73b8-586a-4df0-935f-fecd4696c16c
uses: Treats invasive aspergillosis and mucormycosis.
dosage: Adults take 372 mg every 8 hours for the first 6 doses, then 372 mg once a day.
doseFacts:
  - { label: Adults, value: 372 mg }
  - { label: After loading, value: Once a day }
interactions: Ketoconazole and high-dose ritonavir must not be taken with it, nor must rifampin, carbamazepine, barbiturates or St John's wort. It raises tacrolimus, sirolimus, cyclosporine and digoxin.
warnings: Liver tests are needed; report yellow skin or lasting nausea. A severe rash or trouble breathing is an emergency. Inherited short QT syndrome rules it out.
pregnancy: Animal studies showed harm, so it is used only when the infection leaves no choice.
breastfeeding: It is found in animal milk, and feeding should wait until treatment ends.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease]
