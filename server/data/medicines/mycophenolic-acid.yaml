name: Mycophenolic acid
ingredients: [mycophenolic acid]
route: oral
class: Anti-rejection medicine
category: immune_system
otherNames: [enteric-coated mycophenolate sodium]
brands: [Myfortic, Ceptava]
setId: bc98d9a1-b4e3-4085-a8ba-d3313246658a
boxedWarning: It causes miscarriage and birth defects. It also makes serious infections, lymphoma and skin cancer likelier.
uses: Protects a transplanted kidney from rejection, along with other medicines.
dosage: Adults swallow 720 mg whole, twice a day. It cannot be swapped dose for dose with mycophenolate mofetil.
doseFacts:
  - { label: Adults, value: 720 mg }
  - { label: Taken, value: Twice a day }
interactions: Antacids, cholestyramine and sevelamer reduce what is absorbed. Azathioprine is not advised with it, and the pill alone is not reliable enough.
warnings: Tell your transplant team at once about fever, bruising, black stools or new clumsiness. Avoid live vaccines and strong sun, and do not donate blood.
pregnancy: The risk to a baby is high. Use the contraception that your team advises, and call them at once if you conceive.
breastfeeding: Very few babies have been followed, so decide with your transplant team.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Take it an hour before food or two hours after.
cautionWith: [stomach_ulcer, weak_immune_system, cancer]
