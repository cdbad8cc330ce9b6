name: Rituximab
ingredients: [rituximab]
route: injection
class: Antibody against B cells
category: immune_system
otherNames: []
brands: [Rituxan, MabThera, Truxima, Ruxience, Rixathon, Riabni]
setId: f941fc61-f7a3-4e4a-ab7c-87c1667fa05b
boxedWarning: It can cause fatal reactions during the drip, most often the first. It can also cause severe skin and mouth reactions, reawaken hepatitis B, and lead to a rare brain infection.
uses: Treats some lymphomas and leukaemias, rheumatoid arthritis and vasculitis.
dosage: For arthritis, two drips of 1,000 mg are given 2 weeks apart, and repeated about every 24 weeks. In cancer the dose goes by body size.
interactions: Other biologics add to the risk of infection. Live vaccines are avoided, and others work best before it starts.
warnings: You need a hepatitis B test first. Fever, blisters, yellow skin, severe belly pain, or new confusion or clumsiness needs urgent care, even months later.
pregnancy: It can leave the newborn short of immune cells, so contraception is advised.
breastfeeding: The label advises waiting six months after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [weak_immune_system, liver_disease, heart_disease]
