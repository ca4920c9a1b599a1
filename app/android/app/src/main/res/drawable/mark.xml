<!-- Written by scripts/render-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M42.5,31.5a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0z" android:strokeColor="#ffffff" android:strokeWidth="2" />
    <path android:pathData="M46,35V42M36.5,44V49M27.5,66.5L36.5,49L45.5,66.5M73,44V54" android:strokeColor="#ffffff" android:strokeWidth="1.5" />
    <path android:pathData="M29.5,40.5L80.5,41.25a1.75,1.75 0 0 1 0,3.5L29.5,45.5a2.5,2.5 0 0 1 0,-5zM52.25,43a0.75,0.75 0 1 0 1.5,0a0.75,0.75 0 1 0 -1.5,0zM57.25,43a0.75,0.75 0 1 0 1.5,0a0.75,0.75 0 1 0 -1.5,0zM62.25,43a0.75,0.75 0 1 0 1.5,0a0.75,0.75 0 1 0 -1.5,0zM67.25,43a0.75,0.75 0 1 0 1.5,0a0.75,0.75 0 1 0 -1.5,0zM77.25,43a0.75,0.75 0 1 0 1.5,0a0.75,0.75 0 1 0 -1.5,0z" android:fillColor="#ffffff" android:fillType="evenOdd" />
    <path android:pathData="M25.5,66H47.5c-1,5 -5.5,7.5 -11,7.5s-10,-2.5 -11,-7.5z" android:fillColor="#ffffff" android:fillType="evenOdd" />
    <path android:pathData="M71,53.5a2,2 0 0 1 4,0v1c3,1 4,5 4.5,10q0.1,1.5 -1.5,1.5H68q-1.6,0 -1.5,-1.5c0.5,-5 1.5,-9 4.5,-10z" android:fillColor="#ffc94d" android:fillType="evenOdd" />
</vector>
