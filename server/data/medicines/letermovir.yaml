name: Letermovir
ingredients: [letermovir]
route: oral
class: Antiviral for CMV
category: infections
otherNames: []
brands: [Prevymis]
setId: 1b49df80-be4f-47e0-a0b7-123f3e69395b
uses: Prevents cytomegalovirus disease after a stem cell or kidney transplant.
dosage: Adults take 480 mg once a day, or 240 mg if they are on cyclosporine, until 100 or 200 days after the transplant.
doseFacts:
  - { label: Adults, value: 480 mg }
  - { label: Taken, value: Once a day }
interactions: Pimozide and ergot medicines must not be taken with it, nor simvastatin or pitavastatin if you are on cyclosporine. It raises statins, tacrolimus and sirolimus, and lowers voriconazole and warfarin. Rifampin, carbamazepine and St John's wort can make it fail.
warnings: Its main danger lies in interactions, so have the transplant team check every new medicine, and the doses again when it ends.
pregnancy: High doses caused malformations in rats, and there are no human data.
breastfeeding: It has not been studied in human milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
