name: Medroxyprogesterone injection
ingredients: [medroxyprogesterone]
route: injection
class: Contraceptive injection
category: womens_health
otherNames: [DMPA, depo, contraceptive injection, birth control shot]
brands: [Depo-Provera, Sayana Press, Depo-SubQ Provera 104, Depo-Ralovera]
setId: a0a92717-c1cb-40eb-a95a-1c5dfd32cfc0
boxedWarning: It thins the bones, more so the longer it is used, and the loss may not fully reverse. The label advises against more than two years' use unless other methods are unsuitable.
uses: Prevents pregnancy for three months at a time.
dosage: A nurse injects 150 mg into the buttock or upper arm every 13 weeks. If you are late, use condoms and expect a pregnancy test first. The under-the-skin version has a different dose.
doseFacts:
  - { label: Into a muscle, value: 150 mg }
  - { label: Every, value: 13 weeks }
interactions: The label suggests back-up contraception with rifampicin, St John's wort and some epilepsy or HIV medicines, although the injection is less affected than the pill.
warnings: The label rules it out after a clot or stroke, and with breast cancer, serious liver disease or unexplained bleeding. Irregular or absent periods and weight gain are common, and fertility can take a year to return. Seek urgent care for signs of a clot or severe belly pain. Report lasting headaches or changes in sight, as long use is linked to meningioma.
pregnancy: Further injections are not given once you are pregnant. Early exposure has not been linked to birth defects.
breastfeeding: It does not appear to reduce milk or harm the baby.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [blood_clots, stroke, liver_disease, cancer, depression_or_anxiety]
