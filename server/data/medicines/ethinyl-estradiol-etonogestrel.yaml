name: Ethinyl estradiol with etonogestrel ring
ingredients: [ethinyl estradiol, etonogestrel]
route: vaginal
class: Combined contraceptive ring
category: womens_health
otherNames: [vaginal ring, contraceptive ring, ethinylestradiol with etonogestrel]
brands: [NuvaRing, EluRyng, Haloette, EnilloRing, SyreniRing]
setId: 55eb60e3-6f4d-40a3-8ee6-e7fd2d0c7d97
boxedWarning: Do not use the ring if you are over 35 and smoke. Together they sharply raise the risk of a heart attack, stroke or clot.
uses: Prevents pregnancy by releasing two hormones from a soft ring worn in the vagina.
dosage: Leave one ring in for three weeks, take it out for one week, then put in a new one on the same weekday. If it has been out for more than three hours, follow the leaflet and use condoms for a week.
doseFacts:
  - { label: Ring in, value: Three weeks }
  - { label: Ring out, value: One week }
interactions: Its hormones reach the whole body, so rifampicin, carbamazepine, phenytoin, topiramate, St John's wort and some HIV medicines can make it fail. It lowers lamotrigine levels and must not be used with certain hepatitis C treatments.
warnings: Call emergency services for chest pain, breathlessness, a swollen leg or stroke signs, or for sudden fever with a rash and faintness. It is unsuitable with migraine with aura, past clots, breast cancer, liver disease or uncontrolled blood pressure.
pregnancy: There is no reason to wear it once pregnancy is confirmed. Use in the early weeks has not been linked to birth defects.
breastfeeding: It can reduce milk, and is not started in the first four weeks after birth because of clots.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, high_blood_pressure, migraine, liver_disease, cancer, diabetes]
