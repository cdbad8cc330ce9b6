name: Beclomethasone inhaler
ingredients: [beclomethasone]
route: inhaled
class: Steroid preventer inhaler
category: breathing
otherNames: [beclometasone, beclomethasone dipropionate, BDP, brown inhaler]
brands: [Qvar, Qvar RediHaler, Clenil Modulite, Becotide, Soprobec, Vanceril, Beclate]
setId: null
uses: Prevents asthma symptoms by calming inflammation in the airways.
dosage: Use it every day as prescribed, even when you feel well, and rinse your mouth afterwards. Brands differ in potency, so stay with the same one.
interactions: Ritonavir and cobicistat may slightly increase the steroid that reaches the body. Other steroids add to its effects.
warnings: It will not relieve an attack, so carry your reliever too. It can cause oral thrush and a hoarse voice. See your clinician if you need the reliever more often.
pregnancy: Preventer inhalers are normally continued, because poorly controlled asthma is the greater danger.
breastfeeding: Inhaled steroids are routinely used while breastfeeding.
pregnancyRisk: low
breastfeedingRisk: low
