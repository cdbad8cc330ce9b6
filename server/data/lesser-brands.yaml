# US brands that find a medicine in a search without being listed on its page: little-known ones, and those of another
# form that acts on the whole body in the same way. Names are from RxNorm, US National Library of Medicine.
acetaminophen: [Acephen, Cetafen, Pharbetol, Redutemp, Tactinal, Tycolene]
acetaminophen-diphenhydramine: [Acetadryl]
acyclovir: [Sitavig]
adalimumab: [Abrilada, Hulio, Simlandi, Yusimry]
allopurinol: [Aloprim]
amikacin: [Arikayce]
amiodarone: [Nexterone]
amlodipine: [Sdamlo]
ammonium-lactate: [Lacticare, Lactinol]
aprepitant: [Aponvie]
ascorbic-acid: [C-Time]
asenapine: [Secuado]
aspirin: [Aspi-Cor, Durlaza, Miniprin]
atomoxetine: [Atoncy]
baclofen: [Gablofen]
benzocaine: [Americaine, Anacaine, BOIL-EASE, Benz-O-Sthetic, Benzodent, LolliCaine, Orabase, Topicale]
benzoyl-peroxide:
  [Acne-Clear, Benzefoam, Benzepro, Clearplex, Clearskin, Del-Aqua, Desquam, Pacnex, Persa-Gel, Soluclenz]
betamethasone: [Del-Beta]
bimatoprost: [Zolymbus]
bisacodyl: [Bisac-Evac]
bismuth-subsalicylate: [Bismarex]
brimonidine: [Lumify]
budesonide-capsules: [Eohilia, Tarpeyo, Uceris]
bumetanide: [Enbumyst]
buprenorphine: [Brixadi, Buprenex, Sublocade]
butalbital-acetaminophen-caffeine: [Capacet, Repan, Vanatol]
caffeine: [Cafcit, Jet-Alert, Pep-Back]
calcium-carbonate: [Alka-Mints, Alkums, Chooz, Nutralox, Titralac]
carbidopa-levodopa: [Vyalev]
celecoxib: [Vyscoxa]
cetirizine: [Quzyttir]
chlorhexidine: [Bactoshield, Betasept, Dyna-Hex, Exidine, Hibiclens]
chlorpheniramine: [Wal-finate]
cholecalciferol: [D-Vi-Sol, Thera-D]
clindamycin-lotion: [Cleocin-T, Clindacin, Clindamax]
clobetasol: [Clodan, Tovet]
clonidine: [Duraclon, Javadin]
clotrimazole: [Alevazol, Trimazole]
cyanocobalamin: [Nascobal]
cyclobenzaprine: [Tonmya]
cyclophosphamide: [Frindovyx]
cyclosporine-eye-drops: [Verkazia]
denosumab:
  [
    Aukelso,
    Bildyos,
    Bilprevda,
    Bomyntra,
    Boncresa,
    Bosaya,
    Conexxence,
    Enoby,
    Jubereq,
    Osenvelt,
    Ospomyv,
    Osvyrti,
    Oziltus,
    Stoboclo,
    Wyost,
    Xbryk,
    Xtrenbo,
  ]
desmopressin: [Desmoda, Noctiva, Stimate]
dexamethasone: [Dexlyt, Dexycu]
dextroamphetamine: [Xelstrym]
dextromethorphan: [Creomulsion]
diazepam: [Diastat, Libervant, Valtoco]
diclofenac: [Lofena]
diclofenac-gel: [Flector, Licart, Xiclo]
dihydroergotamine: [Atzumi, Brekiya]
diltiazem: [Diltzac, Matzim, Taztia, Tiadylt]
dimenhydrinate: [TripTone]
diphenhydramine: [Diphedryl, Diphenhist, Dormin, Genahist, Siladryl, Sleepinal, Sominex, Twilite, Vanamine, Z-Sleep]
docusate: [Doculase, Docusol, Prolaxa, Promolaxin]
docusate-senna: [Laxacin, SenoSol-SS]
donepezil: [Adlarity]
doxycycline: [Adoxa, Alodox, Avidoxy, Mondoxyne, Morgidox, Targadox]
ephedrine: [Akovaz, Emerphed, Rezipres]
epinephrine: [Neffy]
erythromycin-eye-ointment: [Eyemycin]
estradiol: [Delestrogen, Depo-estradiol]
estradiol-patch: [Vivelle]
estradiol-vaginal-cream: [Estring, Femring, Imvexxy, Vagifem, Yuvafem]
ethinyl-estradiol-levonorgestrel: [Twirla]
ethinyl-estradiol-norethindrone: [Fyavolv, Jevantique, Jinteli]
etoposide: [Avopef]
everolimus: [Torpenz, Yulithira]
fenofibrate: [Fibricor, Trilipix]
fentanyl: [Ionsys]
ferrous-sulfate: [Slow-Fe]
fluorouracil: [Favlyxa]
fluticasone-nasal-spray: [Aller-Flo, Clarispray, Fluticare]
folic-acid: [Quiofic]
furosemide: [Furoscix]
gabapentin: [Horizant, Relgaabi]
glucagon: [Baqsimi]
guaifenesin: [Bidex, Liquibid, Refenesen, Siltussin]
hydrocodone-acetaminophen: [Verdrocet]
hydrocortisone: [Khindivi, Solu-Cortef]
hydrocortisone-cream:
  [
    Ala-Cort,
    Ala-Scalp,
    Beta-HC,
    Caldecort,
    Corticool,
    Cortizone,
    Evesse,
    Gynecort,
    Instacort,
    Locoid,
    MiCort-HC,
    Nucort,
    Pandel,
    Procto-Med,
    Procto-Pak,
    Proctocort,
    Proctosol,
    Sarnol-HC,
    Scalacort,
    Texacort,
    U-Cort,
    Westcort,
  ]
ibuprofen: [Addaprin, Caldolor, Genpril, Ibuprohm, Neoprofen, Proprinal, Wal-Profen]
insulin-glargine: [Langlara]
insulin-regular: [Afrezza, Myxredlin]
irinotecan: [Onivyde]
isosorbide-dinitrate: [IsoDitrate, Isochron]
ketoconazole: [Recorlev]
ketoconazole-cream: [Kuric]
ketoprofen: [Kiprofen]
ketorolac: [Sprix]
levonorgestrel: [Aftera, Afterpill, Curae, EContra, Preventeza, React, Shewise]
levothyroxine: [Ermeza, Thyquidity]
lidocaine: [Zingo]
lidocaine-patch:
  [
    Bruselix,
    Glydo,
    Lidocream,
    Lidoguard,
    Lidotral,
    Lidotran,
    Lipocaine,
    Lydexa,
    RadiaGuard,
    Regenecare,
    Topicaine,
    Tranzarel,
    Tridacaine,
    Xolido,
    Zionodil,
  ]
liothyronine: [Liomny]
lisdexamfetamine: [Arynta]
loratadine: [Loradamed, Wal-vert]
loratadine-pseudoephedrine: [Allerclear]
loxapine: [Adasuve]
magnesium-hydroxide: [Mirafast]
meloxicam: [Qamzova, Xifyrm, Zybic]
mesalamine: [Canasa, Rowasa]
methocarbamol: [Atmeksi, Tanlor]
methotrexate: [Reditrex]
methylphenidate: [Cotempla, Daytrana, QuilliChew]
metoprolol: [Toprol]
metronidazole-cream: [Nydamax]
miconazole-topical: [DermaFungal, Dermagran, Fungoid, Micaderm, Micro-Guard, Tetterine]
miconazole-vaginal: [Lagicam, Vagistat]
minocycline: [Arestin, Cleeravue-M, Emrosi]
minoxidil-topical: [Regoxidine]
morphine: [Duramorph, Infumorph, Mitigo]
mupirocin: [Pirnuo]
naloxone: [Rezenopy, Zimhi]
naproxen: [Wal-Proxen]
neomycin-polymyxin-b-dexamethasone: [Poly-Dex]
niacin: [Endur-Acin]
nicotine: [Nicorelief, Thrive]
nilotinib: [Cavhanza]
nitroglycerin: [Rectiv]
norethindrone: [Gallifrey]
nystatin: [Bio-Statin]
oxybutynin: [Oxytrol]
oxycodone: [Roxybond]
oxycodone-acetaminophen: [Primlev]
oxymetazoline: [Nostrilla]
paliperidone: [Erzofri]
penicillin-g: [Bicillin, Extencilline, Lentocilin]
pentamidine: [Pentam]
phenazopyridine: [Baridium, Uricalm]
phendimetrazine: [Melfiat]
phenobarbital: [Sezaby]
phenylephrine: [Biorphen, Immphentiv, Rhinall, Sudo-Tab, Vazculep, Wal-Four]
polyethylene-glycol-3350: [GentleLax, HealthyLax, PureLax]
potassium-chloride: [Pokonza]
povidone-iodine: [Clinidine]
prednisolone: [Veripred]
prochlorperazine: [Compro]
pseudoephedrine: [Genaphed]
psyllium: [Hydrocil, Mucilin, Reguloid, Wal-Mucil]
ramipril: [Vostally]
risperidone: [Perseris, Rykindo, Uzedy]
salicylic-acid:
  [
    Acnevir,
    Bensal,
    DermalZone,
    Duofilm,
    Duoplant,
    Freezone,
    Gordofilm,
    Keralyt,
    Mediplast,
    Rayasal,
    Salvax,
    Salycim,
    Salyntra,
    Sebasorb,
    Stri-Dex,
    Stridex,
    Ultrasal,
    Virasal,
    Xalix,
  ]
senna: [Senna-Time, SenoSol]
sildenafil: [Vybrique]
simethicone: [Bicarsim]
sitagliptin: [Brynovin]
sodium-chloride-nasal-spray:
  [Altamist, ENTsol, Hyper-Sal, Mycinaire, Na-zone, Nebusal, PulmoSal, Rhinaris, Saljet, SaltAire]
sodium-fluoride: [Epiflur, Fluorabon, Kolorz, Nafrinse]
somatropin: [Serostim, Zorbtive]
sulfacetamide-sulfur: [Clenia, Rosula, Sumaxin]
sumatriptan: [Onzetra, Tosymra, Zembrace]
terazosin: [Tezruly]
testosterone: [Jatenzo, Kyzatrex, Natesto, Tlando, Undecatrex]
thyroid: [Adthyza, Amerithroid, Evexithroid, Renthyroid]
tizanidine: [Ontralfy]
tobramycin: [Bethkis, Kitabis]
tretinoin: [Refissa]
triamcinolone: [Kourzeq, Oralone]
triamcinolone-injection: [Hexatrione, Triesence, Xipere, Zilretta]
ursodiol: [Ursolign]
varenicline: [Tyrvaya]
vincristine: [Marqibo]
zinc-oxide: [Z-Bum]
