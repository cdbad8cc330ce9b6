name: Phytonadione injection
ingredients: [vitamin k1]
route: injection
class: Vitamin K for clotting
category: blood
otherNames: [vitamin K injection, vitamin K1 injection, phytomenadione injection]
brands: [Konakion, AquaMEPHYTON, Kenadion]
setId: e8808230-2c44-44c6-8cab-8f29b6b34051
boxedWarning: Severe and sometimes fatal allergic reactions have followed injection into a vein or muscle, even with a first dose. The label prefers injection under the skin where that is feasible.
uses: Protects newborn babies from dangerous bleeding due to low vitamin K. It also reverses warfarin and treats deficiency when tablets will not do.
dosage: Newborns routinely have one injection of 0.5 to 1 mg into a muscle within an hour of birth. For adults, the dose is chosen from the INR.
doseFacts:
  - { label: 'Newborn, once', value: 0.5–1 mg }
interactions: It counteracts warfarin, sometimes for days, but has no effect on heparin.
warnings: Tell staff at once about flushing, chest tightness or trouble breathing. An itchy patch can appear at the site, even weeks later. Babies should have a form without benzyl alcohol where possible.
pregnancy: No clear link with harm has been found, and a preservative-free form is preferred.
breastfeeding: It is used while breastfeeding, though the label has no data on babies and prefers a preservative-free form. Breastfed babies particularly need their own dose at birth.
pregnancyRisk: low
breastfeedingRisk: low
