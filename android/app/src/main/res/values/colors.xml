<resources>
    <color name="deep">#005f73</color>
    <color name="bootsplash_background">#f4f7f8</color>
</resources>
