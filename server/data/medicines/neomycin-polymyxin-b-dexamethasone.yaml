name: Neomycin with polymyxin B and dexamethasone eye drops
ingredients: [dexamethasone, neomycin, polymyxin b]
route: ophthalmic
class: Antibiotic and steroid eye drops
category: eyes_and_ears
otherNames: [neo-poly-dex]
brands: [Maxitrol]
setId: 191c1a56-194f-4876-b501-2f8aee447d83
uses: Treats an inflamed eye when bacterial infection is present or likely.
dosage: For milder problems, shake and use one or two drops up to four to six times a day. Severe inflammation may need hourly drops at first. Do not repeat a course without an eye check.
interactions: Ritonavir and cobicistat may increase the steroid's effect on the body.
warnings: It must not be used on a herpes or other viral, fungal or TB eye infection, which it can make much worse. Long use can cause glaucoma or cataract. Go back promptly if pain or redness grows.
pregnancy: Steroid eye drops caused defects in animals at multiples of the human dose; there are no good human studies.
breastfeeding: It is not known whether enough is absorbed to show in milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
