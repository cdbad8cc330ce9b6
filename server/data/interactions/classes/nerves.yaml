PHENYTOINS: [phenytoin, fosphenytoin]

DOPAMINE_AGONISTS: [pramipexole, ropinirole, apomorphine, bromocriptine, cabergoline, rotigotine]

COMT_INHIBITORS: [entacapone, opicapone, tolcapone]

CHOLINESTERASE_INHIBITORS: [donepezil, galantamine, rivastigmine, neostigmine, pyridostigmine]

VMAT2_INHIBITORS: [tetrabenazine, deutetrabenazine, valbenazine]

CARBONIC_ANHYDRASE_INHIBITORS: [acetazolamide, methazolamide, topiramate, zonisamide]

BLADDER_ANTIMUSCARINICS: [oxybutynin, solifenacin, darifenacin, fesoterodine, tolterodine, trospium]

OTHER_ANTIMUSCARINICS:
  - dicyclomine
  - atropine
  - benztropine
  - clidinium
  - glycopyrronium
  - hyoscyamine
  - methscopolamine
  - scopolamine
  - trihexyphenidyl
  - homatropine
